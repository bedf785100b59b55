import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLineClosed } from '#rules/helpLines.js';
import { useClock } from '../../hooks';
import { arrange, panel, size, space } from '../../theme';
import { dial, joinFacts, showWeekday } from '../../utils';
import { Touch } from '../controls/Touch';
import { AppText } from '../layout/AppText';
import { Glyph } from '../layout/Glyph';

function describeHours(t, hours) {
  if (!Array.isArray(hours)) return hours && t('help.always');
  const spans = hours.map(([opens, closes]) => t('help.hours', { opens, closes: closes % 24 }));
  const distinct = [...new Set(spans)];
  const daysOf = (span) =>
    [spans.indexOf(span), spans.lastIndexOf(span)].map((day) => showWeekday(day, 'weekdayShort'));
  return distinct.length === 1
    ? distinct[0]
    : distinct.map((span) => `${daysOf(span).join('–')} ${span}`).join(', ');
}

/** The number stays on screen as text, for a device that can't dial. */
export function CallRow({ line }) {
  const { t } = useTranslation();
  const isClosed = useClock(({ now }) => isLineClosed(line, Date.parse(now)));
  const details = joinFacts(describeHours(t, line.hours), line.cost && t(`help.cost.${line.cost}`));
  return (
    <Touch accessibilityHint={t('help.callHint')} style={styles.row} onPress={() => dial(line.number)}>
      <View style={styles.texts}>
        <AppText look="choice">{line.name}</AppText>
        {details ? <AppText look="caption">{details}</AppText> : null}
        {isClosed && (
          <AppText look="caption" color="lapse">
            {t('help.closed')}
          </AppText>
        )}
      </View>
      <View style={styles.number}>
        <Glyph name="phone" color="held" size={16} />
        <AppText look="choice" color="held">
          {line.number}
        </AppText>
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    ...panel.inset,
    ...arrange.spread,
    alignContent: 'center',
    rowGap: space.xs,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  texts: { flexGrow: 1, flexBasis: 140 },
  number: { ...arrange.row, gap: space.xs + 2 },
});

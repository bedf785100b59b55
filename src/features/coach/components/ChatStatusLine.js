import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockTimeOf, localMoment } from '#rules/days.js';
import { COACH_TOPICS } from '#rules/vocabulary.js';
import { AppText, Glyph, Touch, askUser } from '@/shared/components';
import { TIGHT_TEXT_SCALE, arrange, size, space } from '@/shared/theme';

/** The topic, which a tap changes, and the messages left. */
export function ChatStatusLine({ topic, onTopic, status }) {
  const { t } = useTranslation();

  async function chooseTopic() {
    const choices = COACH_TOPICS.map((value) => ({
      value,
      label: t(`terms.topic.${value}`),
      kind: value === topic ? 'primary' : 'outline',
    }));
    const chosen = await askUser({ title: t('coach.topic.title'), text: t('coach.topic.text'), choices });
    if (chosen) onTopic(chosen);
  }

  return (
    <View style={styles.line}>
      <Touch
        aria-label={`${t('coach.topic.title')}, ${t(`terms.topic.${topic}`)}`}
        style={styles.topic}
        onPress={chooseTopic}
      >
        <AppText look="caption" color="info" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {t(`terms.topic.${topic}`)}
        </AppText>
        <Glyph name="down" color="info" size={16} />
      </Touch>
      {status && (
        <AppText look="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.quota}>
          {t('coach.quota.left', {
            count: status.remaining,
            time: clockTimeOf(localMoment(status.resetsAt)),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...arrange.column, ...arrange.row },
  topic: { ...arrange.row, gap: space.xs, minHeight: size.target },
  quota: { flex: 1, textAlign: 'right' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HELP_BY_COUNTRY } from '#rules/helpLines.js';
import { space } from '../../theme';
import { Notice } from '../feedback/Notice';
import { CallRow } from './CallRow';

const ALL_KINDS = ['gambling', 'crisis', 'emergency'];

export function HelpLines({ country, kinds = ALL_KINDS }) {
  const { t } = useTranslation();
  const help = HELP_BY_COUNTRY[country];
  if (!help) return <Notice icon="phone" text={t('help.noLine')} />;

  const linesByKind = {
    gambling: help.gambling,
    crisis: [{ ...help.crisis, name: help.crisis.name ?? t('help.crisisLine') }],
    emergency: help.emergency.map((number) => ({ name: t('help.emergency'), number })),
  };
  return (
    <View style={styles.lines}>
      {kinds
        .flatMap((kind) => linesByKind[kind])
        .map((line) => (
          <CallRow key={line.number} line={line} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.sm } });

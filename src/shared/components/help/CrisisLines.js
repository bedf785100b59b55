import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HELP_BY_COUNTRY } from '#rules/helpLines.js';
import { useAnnouncement } from '../../hooks';
import { space } from '../../theme';
import { dial } from '../../utils';
import { ButtonRow } from '../controls/ActionButton';
import { AppText } from '../layout/AppText';
import { Card } from '../layout/Card';

/** The numbers come first: pinned above a conversation, the rest may be out of sight. */
export function CrisisLines({ country }) {
  const { t } = useTranslation();
  const help = HELP_BY_COUNTRY[country];
  const text = help
    ? t('help.crisisText', { name: help.crisis.name ?? t('help.crisisLine') })
    : t('help.crisisNoLine');
  useAnnouncement(text);
  const call = (key, number) => ({
    icon: 'phone',
    label: t(key, { number }),
    accessibilityHint: t('help.callHint'),
    onPress: () => dial(number),
  });
  return (
    <Card role="alert" accent="sos" style={styles.card}>
      {help && (
        <ButtonRow
          buttons={[
            { ...call('help.callCrisis', help.crisis.number), kind: 'urgent' },
            call('help.callEmergency', help.emergency[0]),
          ]}
        />
      )}
      <AppText look="small">{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md, gap: space.sm } });

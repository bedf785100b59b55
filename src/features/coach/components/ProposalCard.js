import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonRow, Card, IconLine, openSheet, showFailure } from '@/shared/components';
import { openScreen } from '@/shared/navigation';
import { useSession } from '@/storage';

const PROPOSALS = {
  breathe: { icon: 'wind', open: () => openScreen('Breathing', { minutes: 3 }) },
  wait: { icon: 'timer', open: () => openScreen('Sos') },
  logUrge: { icon: 'urge', open: () => openSheet('Urge') },
  article: { icon: 'book', open: ({ articleId }) => openScreen('Article', { id: articleId }) },
};

/** Nothing happens until the user accepts. */
export function ProposalCard({ message: { id, proposal } }) {
  const { t } = useTranslation();
  const { chat } = useSession();
  const known = PROPOSALS[proposal?.type];
  if (!known) return null;

  const dismiss = () => chat.annotate(id, { proposal: null }).catch(showFailure);
  function accept() {
    known.open(proposal);
    dismiss();
  }

  return (
    <Card label={t('coach.proposal.title')} style={styles.card}>
      <IconLine icon={known.icon} look="strong">
        {t(`coach.proposal.${proposal.type}`, { title: proposal.title })}
      </IconLine>
      <ButtonRow
        buttons={[
          { label: t('common.later'), onPress: dismiss },
          { label: t('common.start'), kind: 'primary', onPress: accept },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: '94%' } });

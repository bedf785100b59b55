import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AiLabel,
  AppText,
  RoundButton,
  Spinner,
  askToConfirm,
  showFailure,
  showToast,
} from '@/shared/components';
import { arrange, corner, panel, space, tone } from '@/shared/theme';
import { useSession } from '@/storage';

export function UserBubble({ text }) {
  return (
    <View style={styles.user}>
      <AppText selectable color="ground">
        {text}
      </AppText>
    </View>
  );
}

export function WaitingBubble() {
  const { t } = useTranslation();
  return (
    <View role="status" style={[styles.reply, styles.waiting]}>
      <Spinner size={16} />
      <AppText look="note">{t('coach.waiting')}</AppText>
    </View>
  );
}

export function ReplyBubble({ message: { id, text, reported } }) {
  const { t } = useTranslation();
  const { request, chat } = useSession();

  const copy = () => setStringAsync(text).then(() => showToast({ text: t('coach.copied') }), showFailure);

  async function report() {
    if (
      !(await askToConfirm({
        title: t('coach.report.title'),
        text: t('coach.report.text'),
        label: t('coach.report.confirm'),
      }))
    )
      return;
    try {
      await request('POST', '/coach/reports', { body: { messageId: id } });
      await chat.annotate(id, { reported: true });
      showToast({ text: t('coach.report.done') });
    } catch (failure) {
      if (failure.status === 404) showToast({ text: t('coach.report.gone') });
      else showFailure(failure);
    }
  }

  return (
    <View style={styles.reply}>
      <AppText selectable>{text}</AppText>
      <View style={styles.foot}>
        <View style={styles.label}>
          <AiLabel />
        </View>
        <RoundButton kind="bare" icon="copy" label={t('coach.copy')} onPress={copy} />
        <RoundButton
          kind="bare"
          icon="flag"
          label={t(reported ? 'coach.report.done' : 'coach.report.action')}
          disabled={reported}
          onPress={report}
        />
      </View>
    </View>
  );
}

const bubble = { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: corner.card };
const styles = StyleSheet.create({
  user: { ...bubble, alignSelf: 'flex-end', maxWidth: '86%', backgroundColor: tone.text },
  reply: { ...panel.inset, ...bubble, width: '94%' },
  waiting: arrange.row,
  foot: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.sm, marginRight: -space.md },
  label: { flex: 1 },
});

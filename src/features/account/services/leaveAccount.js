import { askToConfirm } from '@/shared/components';
import { i18n } from '@/shared/copy';
import { signOut } from '@/storage';

/** Syncs first, then lets the user stay if signing out would lose anything. */
export async function leaveAccount({ sync, records, values }) {
  await sync.run();
  const count = records.state.getState().waiting.length;
  const losses = [
    count > 0 && i18n.t('account.leave.unsent', { count }),
    ...['withdrawalOwed', 'chatErasureOwed', 'chatOnlyHere']
      .filter(values.get)
      .map((name) => i18n.t(`account.leave.${name}`)),
  ].filter(Boolean);
  const question = {
    title: i18n.t('account.leave.title'),
    text: losses.join('\n\n'),
    label: i18n.t('account.leave.anyway'),
    dismissLabel: i18n.t('account.leave.stay'),
  };
  if (losses.length === 0 || (await askToConfirm(question))) await signOut();
}

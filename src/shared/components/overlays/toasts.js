import { create } from 'zustand';
import { describeFailure, i18n } from '../../copy';

export const useToast = create(() => ({ toast: null }));

/** `toast` is `{text, action?: {label, onPress}}`. */
export const showToast = (toast) => useToast.setState({ toast });
export const hideToast = () => useToast.setState({ toast: null });

export function showFailure(failure) {
  if (failure.code !== 'cancelled') showToast({ text: describeFailure(failure) });
}

export const offerUndo = (text, undo) =>
  showToast({ text, action: { label: i18n.t('common.undo'), onPress: () => undo().catch(showFailure) } });

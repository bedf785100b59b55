import { create } from 'zustand';
import { describeFailure, i18n } from '../../copy';

export const useToast = create(() => ({ toast: null, lift: 0 }));

/** Keeps toasts above a control at the foot of a screen, until the returned function is called. */
export function liftToasts(lift) {
  useToast.setState({ lift });
  return () => useToast.setState({ lift: 0 });
}

/** `toast` is `{text, action?: {label, onPress}}`. */
export const showToast = (toast) => useToast.setState({ toast });
export const hideToast = () => useToast.setState({ toast: null });

export function showFailure(failure) {
  if (failure.code !== 'cancelled') showToast({ text: describeFailure(failure) });
}

export const offerUndo = (text, undo) =>
  showToast({ text, action: { label: i18n.t('common.undo'), onPress: () => undo().catch(showFailure) } });

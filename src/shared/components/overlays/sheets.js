import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { localMoment } from '#rules/days.js';
import { hideToast } from './toasts';

/** `content` outlasts `isOpen`, so that a sheet slides away whole. Each `round` has new forms. */
export const useSheet = create(() => ({ isOpen: false, content: null, round: 0 }));

const nextRound = ({ content, round }) => (content ? round + 1 : round);

/** The form gets `params`, and `openedAt`. */
export function openSheet(name, params) {
  hideToast();
  const content = { name, params: { ...params, openedAt: localMoment(Date.now()) } };
  useSheet.setState((sheet) => ({ isOpen: true, content, round: nextRound(sheet) }));
}

export function closeSheet() {
  Keyboard.dismiss();
  useSheet.setState({ isOpen: false });
}

export const emptySheet = () =>
  useSheet.setState((sheet) => ({ isOpen: false, content: null, round: nextRound(sheet) }));

import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { localMoment } from '#rules/days.js';
import { hideToast } from './toasts';

/** `content` outlasts `isOpen`, so that a sheet slides away whole. `uses` counts each form's past openings. */
export const useSheet = create(() => ({ isOpen: false, content: null, uses: {} }));

const countUse = ({ content, uses }) =>
  content ? { ...uses, [content.name]: (uses[content.name] ?? 0) + 1 } : uses;

/** The form gets `params`, and `openedAt`. */
export function openSheet(name, params) {
  hideToast();
  const content = { name, params: { ...params, openedAt: localMoment(Date.now()) } };
  useSheet.setState((sheet) => ({ isOpen: true, content, uses: countUse(sheet) }));
}

export function closeSheet() {
  Keyboard.dismiss();
  useSheet.setState({ isOpen: false });
}

export const emptySheet = () =>
  useSheet.setState((sheet) => ({ isOpen: false, content: null, uses: countUse(sheet) }));

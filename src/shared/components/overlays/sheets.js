import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { hideToast } from './toasts';

/** `content` outlasts `isOpen`, so that a sheet slides away whole. */
export const useSheet = create(() => ({ isOpen: false, content: null }));

export function openSheet(name, params) {
  hideToast();
  useSheet.setState(({ content }) => ({
    isOpen: true,
    content: { name, params, key: (content?.key ?? 0) + 1 },
  }));
}

export function closeSheet() {
  Keyboard.dismiss();
  useSheet.setState({ isOpen: false });
}

export const emptySheet = () => useSheet.setState({ isOpen: false, content: null });

import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useSheet } from '@/shared/components';
import { afterPaint } from '@/shared/utils';

const waiting = new Set();

function redrawWaiting() {
  const redraws = [...waiting];
  waiting.clear();
  redraws.forEach((redraw) => redraw());
}

/** Like zustand's `useStore`, but a screen behind another, or under a sheet, redraws after what is in front. */
export function useStoreInSight(store, select) {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw) => {
      const unsubscribe = store.subscribe(() => {
        const isBehind = screen && (useSheet.getState().isOpen || !screen.isFocused());
        if (!isBehind) return redraw();
        if (waiting.size === 0) afterPaint(redrawWaiting);
        waiting.add(redraw);
      });
      return () => {
        unsubscribe();
        waiting.delete(redraw);
      };
    },
    [store, screen],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

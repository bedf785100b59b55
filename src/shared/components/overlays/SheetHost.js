import BottomSheet from '@gorhom/bottom-sheet';
import { Activity, memo, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks';
import { arrange, corner, space, tone } from '../../theme';
import { Covered } from '../layout/Covered';
import { closeSheet, emptySheet, useSheet } from './sheets';

const CLOSED = -1;
const RETRY_MS = 100;
const TALLEST = 680;
const SLIDE = {
  duration: 225,
  // A cubic ease-out that starts one frame in, or the first frame after a tap would show no movement.
  easing(progress) {
    'worklet';
    return 1 - 0.8 * (1 - progress) ** 3;
  },
};

const slide = (sheet, isOpen) => (isOpen ? sheet.current?.expand() : sheet.current?.close());

const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => (
  <View style={styles.handleArea}>
    <View style={styles.handle} />
  </View>
);

/** Each form is drawn ahead, unseen, so that opening it only has to reveal it. A used one is replaced. */
function Forms({ sheets }) {
  const content = useSheet((sheet) => sheet.content);
  const uses = useSheet((sheet) => sheet.uses);
  return Object.entries(sheets).map(([name, { Form, likelyParams }]) => {
    const isShown = content?.name === name;
    return (
      <Activity key={name + (uses[name] ?? 0)} mode={isShown ? 'visible' : 'hidden'}>
        <Form {...(isShown ? content.params : likelyParams)} />
      </Activity>
    );
  });
}

const Panel = memo(function Panel({ sheets }) {
  const hasMoved = useRef(false);
  const sheet = useRef(null);
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const snapPoints = useMemo(() => [Math.min(TALLEST, height - top - space.lg)], [height, top]);

  // The slide starts with the tap, not after the form has drawn.
  useEffect(() => {
    let retry;
    function follow() {
      const { isOpen } = useSheet.getState();
      slide(sheet, isOpen);
      clearTimeout(retry);
      // The sheet ignores a call made before it has measured itself.
      if (isOpen) retry = setTimeout(() => hasMoved.current || follow(), RETRY_MS);
    }
    follow();
    const unsubscribe = useSheet.subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(retry);
    };
  }, []);

  function startMoving(_from, to) {
    hasMoved.current = true;
    // It may be a swipe.
    if (to === CLOSED) closeSheet();
  }

  // A slide can end after the next open or close was asked for.
  function settle(reached) {
    const { isOpen } = useSheet.getState();
    if (reached === CLOSED && !isOpen) emptySheet();
    else slide(sheet, isOpen);
  }

  return (
    <BottomSheet
      ref={sheet}
      index={CLOSED}
      snapPoints={snapPoints}
      topInset={top}
      animationConfigs={SLIDE}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      onAnimate={startMoving}
      onChange={settle}
    >
      <Forms sheets={sheets} />
    </BottomSheet>
  );
});

/** One sheet stays mounted and only its content changes. `sheets` maps names to `{Form, likelyParams}`. */
export function SheetHost({ sheets }) {
  const isOpen = useSheet((sheet) => sheet.isOpen);
  const wasOpen = useDeferredValue(isOpen);
  const isShut = !isOpen && !wasOpen;
  useAndroidBack(isOpen, closeSheet);

  return (
    <View style={[styles.host, isShut && styles.shut]}>
      <Covered isCovered={isShut}>
        <GestureHandlerRootView style={styles.gestures}>
          {isOpen && <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={closeSheet} />}
          <Panel sheets={sheets} />
        </GestureHandlerRootView>
      </Covered>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...arrange.cover, overflow: 'hidden' },
  shut: { pointerEvents: 'none' },
  gestures: { flex: 1 },
  scrim: { ...arrange.cover, backgroundColor: tone.scrim },
  background: {
    backgroundColor: tone.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  handleArea: { alignItems: 'center', padding: space.sm },
  handle: { width: 36, height: 4, borderRadius: corner.round, backgroundColor: tone.outline },
});

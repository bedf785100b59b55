import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { BackHandler, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { arrange, corner, space, tone } from '../../theme';
import { Covered } from '../layout/Covered';
import { closeSheet, emptySheet, useSheet } from './sheets';

const CLOSED = -1;
const TALLEST = 680;
const SLIDE = { duration: 220 };

const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => (
  <View style={styles.handleArea}>
    <View style={styles.handle} />
  </View>
);

const slide = (sheet, isOpen) => (isOpen ? sheet.current?.expand() : sheet.current?.close());
const closeOnSwipe = (_from, to) => to === CLOSED && closeSheet();

/** One sheet stays mounted and only its content changes, so opening one costs a single render. */
export function SheetHost({ sheets }) {
  const { isOpen, content, openings } = useSheet();
  const [firstIndex] = useState(isOpen ? 0 : CLOSED);
  const sheet = useRef(null);
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const snapPoints = useMemo(() => [Math.min(TALLEST, height - top - space.lg)], [height, top]);

  useLayoutEffect(() => {
    slide(sheet, isOpen);
  }, [isOpen, openings]);

  useEffect(() => {
    if (!isOpen || process.env.EXPO_OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => back.remove();
  }, [isOpen]);

  // A slide can end after the next open or close was asked for.
  function settle(index) {
    const shouldBeOpen = useSheet.getState().isOpen;
    if (index === CLOSED && !shouldBeOpen) emptySheet();
    else slide(sheet, shouldBeOpen);
  }

  const Content = content && sheets[content.name];
  return (
    <View style={[styles.host, !isOpen && styles.closed]}>
      <Covered isCovered={!isOpen}>
        <GestureHandlerRootView style={styles.gestures}>
          {isOpen && <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={closeSheet} />}
          <BottomSheet
            ref={sheet}
            index={firstIndex}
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
            onAnimate={closeOnSwipe}
            onChange={settle}
          >
            {Content && <Content key={openings} {...content.params} />}
          </BottomSheet>
        </GestureHandlerRootView>
      </Covered>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...arrange.cover, overflow: 'hidden' },
  closed: { pointerEvents: 'none' },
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

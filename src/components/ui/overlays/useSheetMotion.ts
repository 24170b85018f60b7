import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/theme/tokens';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;

/** Slides a sheet in, lets it follow a downward drag, and calls `onClose` when the drag is long enough. */
export function useSheetMotion(onClose: () => void): { dragGesture: PanGesture; panelStyle: AnimatedStyle<ViewStyle> } {
  const offset = useSharedValue(ENTRY_OFFSET);

  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATIONS_MS.medium, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, { duration: DURATIONS_MS.slow }));
    });
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { dragGesture, panelStyle };
}

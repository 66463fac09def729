import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PostPhoto } from '../../api/community';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
const TIMING = { duration: 180 };

interface Props {
  photo: PostPhoto;
  label: string;
  /** Receives 1 for a swipe to the next photo and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

/** A pinch or a double tap zooms. A drag pans while zoomed in, and is a swipe otherwise. */
export function ZoomablePhoto({ photo, label, onSwipe }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const movePhoto = (changeX: number, changeY: number): void => {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflowRatio, width * overflowRatio));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflowRatio, height * overflowRatio));
  };
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    movePhoto(0, 0);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => movePhoto(changeX, changeY));
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, TIMING));
      offsetX.set(withTiming(0, TIMING));
      offsetY.set(withTiming(0, TIMING));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, swipe, doubleTap)}>
      <View accessible role="img" aria-label={label} style={styles.frame}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <Image
            source={photo.url}
            placeholder={{ uri: photo.thumbnailUrl }}
            contentFit="contain"
            placeholderContentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});

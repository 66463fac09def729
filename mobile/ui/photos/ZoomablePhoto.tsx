import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PostPhoto } from '../../api/community';
import { PhotoZoom } from './PhotoZoom';

const MIN_SWIPE_DISTANCE = 60;

interface Props {
  photo: PostPhoto;
  label: string;
  /** Receives 1 for a swipe to the next photo and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

/** A pinch or a double tap zooms. A drag pans while zoomed in, and is a swipe otherwise. */
export function ZoomablePhoto({ photo, label, onSwipe }: Props): ReactNode {
  const frame = useWindowDimensions();
  const [zoom] = useState(() => new PhotoZoom(frame));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoom.multiplyScale(scaleChange));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => zoom.movePhoto(changeX, changeY));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && !zoom.isZoomedIn && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(() => zoom.toggleZoom());

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, swipe, doubleTap)}>
      <View accessible role="img" aria-label={label} style={styles.frame}>
        <Animated.View style={[styles.content, zoom.style]}>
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

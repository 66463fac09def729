import { clampNumber } from '@dinfa/core';
import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../theme';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  valueText: string;
  index: number;
  maxIndex: number;
  onChange: (index: number) => void;
}

/** A slider that snaps to the indexes from 0 to `maxIndex`. */
export function FrameSlider({ label, valueText, index, maxIndex, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const trackPageXRef = useRef(0);
  const thumbOffset = maxIndex === 0 ? trackWidth : (trackWidth * index) / maxIndex;

  const selectIndex = (newIndex: number): void => onChange(clampNumber(newIndex, 0, maxIndex));
  // On Android `locationX` is wrong once the finger leaves the view, so a drag uses `pageX`.
  const moveThumb = ({ nativeEvent }: GestureResponderEvent): void =>
    selectIndex(Math.round(((nativeEvent.pageX - trackPageXRef.current) / trackWidth) * maxIndex));
  const startDrag = (event: GestureResponderEvent): boolean => {
    trackPageXRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB_SIZE / 2;
    moveThumb(event);
    // True stops a native scroll view from taking the gesture over.
    return true;
  };

  return (
    <View
      accessible
      // iOS ignores role="slider", and VoiceOver then offers no swipe to adjust.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxIndex}
      aria-valuenow={index}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(nativeEvent.actionName === 'increment' ? index + 1 : index - 1)
      }
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={moveThumb}
      style={styles.slider}
    >
      <View style={styles.track}>
        <View style={[styles.progress, { width: thumbOffset }]} />
      </View>
      <View style={[styles.thumb, { left: thumbOffset }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'box-only' },
  track: {
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.divider,
  },
  progress: { height: TRACK_HEIGHT, borderRadius: radii.capsule, backgroundColor: colors.link },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.link,
  },
}));

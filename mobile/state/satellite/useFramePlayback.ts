import { getItem, type SatelliteFrame } from '@dinfa/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../ServicesProvider';
import { useIsScreenActive } from '../useIsScreenActive';

const FRAME_DURATION_MS = 700;
/** The pause on the newest frame shows where the loop ends. */
const NEWEST_FRAME_DURATION_MS = 2000;
const PRELOADED_FRAME_COUNT = 3;

export interface FramePlayback {
  frameIndex: number;
  isPlaying: boolean;
  /** The frames that have been shown and, during playback, the next few. */
  requestedFrames: SatelliteFrame[];
  /** Shows a frame and pauses. */
  selectFrame: (index: number) => void;
  togglePlayback: () => void;
  /** Forgets the frames shown so far, so that they do not load for a new map area. */
  releaseFrames: () => void;
}

/** Starts paused on the newest frame, and follows it across refreshes. `frames` is not empty. */
export function useFramePlayback(frames: readonly SatelliteFrame[]): FramePlayback {
  const { playHapticTap, crashReporter } = useServices();
  const isScreenActive = useIsScreenActive();
  // Frames are identified by time, because a refresh shifts their indexes. Null is the newest.
  const [selectedTime, setSelectedTime] = useState<string | null>(null);
  const [shownTimes, setShownTimes] = useState<ReadonlySet<string>>(new Set());
  const [isPlaying, setIsPlaying] = useState(false);
  if (isPlaying && !isScreenActive) setIsPlaying(false);

  const newestIndex = frames.length - 1;
  const selectedIndex = frames.findIndex(
    ({ time }) => selectedTime !== null && time >= selectedTime,
  );
  const frameIndex = selectedIndex < 0 ? newestIndex : selectedIndex;
  const isNewest = frameIndex === newestIndex;

  const showFrame = (index: number): void => {
    setShownTimes((times) => new Set(times).add(getItem(frames, frameIndex).time));
    setSelectedTime(index === newestIndex ? null : getItem(frames, index).time);
  };

  const showNextFrame = useEffectEvent(() => showFrame((frameIndex + 1) % frames.length));
  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setTimeout(
      () => showNextFrame(),
      isNewest ? NEWEST_FRAME_DURATION_MS : FRAME_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, frameIndex, isNewest]);

  const lastRequestedIndex = frameIndex + (isPlaying ? PRELOADED_FRAME_COUNT : 0);
  return {
    frameIndex,
    isPlaying,
    requestedFrames: frames.filter(
      ({ time }, index) =>
        shownTimes.has(time) || (index >= frameIndex && index <= lastRequestedIndex),
    ),
    selectFrame: (index): void => {
      setIsPlaying(false);
      if (index !== frameIndex) showFrame(index);
    },
    togglePlayback: (): void => {
      if (!isPlaying && isNewest) showFrame(0);
      setIsPlaying(!isPlaying);
      playHapticTap().catch(crashReporter.recordError);
    },
    releaseFrames: () => setShownTimes(new Set()),
  };
}

import { getItem, type SatelliteFrame } from '@dinfa/core';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../i18n/dates';
import { useMessages } from '../../i18n/messages';
import { satelliteMessages } from '../../i18n/satellite';
import type { FramePlayback } from '../../state/satellite/useFramePlayback';
import { useNow } from '../../state/useNow';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Quantity } from '../Quantity';
import { Text } from '../Text';
import { FrameSlider } from './FrameSlider';

interface Props {
  frames: readonly SatelliteFrame[];
  playback: FramePlayback;
  timeZone: string | undefined;
}

export function Timeline({ frames, playback, timeZone }: Props): ReactNode {
  const messages = useMessages(satelliteMessages);
  const { formatTime, formatAge } = useDateFormatter(timeZone);
  const now = useNow();
  const { frameIndex, isPlaying } = playback;
  const { time } = getItem(frames, frameIndex);
  const maxIndex = frames.length - 1;
  return (
    <Row gap="sm" align="flex-end">
      <IconButton
        icon={isPlaying ? PauseIcon : PlayIcon}
        color="link"
        label={isPlaying ? messages.pause : messages.play}
        onPress={playback.togglePlayback}
      />
      <Column isFlexible>
        <Row justify="space-between" align="baseline">
          <Text variant="axisValue" color="secondary" isCompact>
            {formatTime(getItem(frames, 0).time)}
          </Text>
          <Quantity variant="largeValue" value={formatTime(time)} unit={formatAge(time, now)} />
          <Text variant="axisValue" color="secondary" isCompact>
            {formatTime(getItem(frames, maxIndex).time)}
          </Text>
        </Row>
        <FrameSlider
          label={messages.frameTime}
          valueText={formatTime(time)}
          index={frameIndex}
          maxIndex={maxIndex}
          onChange={playback.selectFrame}
        />
      </Column>
    </Row>
  );
}

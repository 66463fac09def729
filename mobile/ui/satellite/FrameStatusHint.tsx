import type { LatLon, SatelliteFrame } from '@dinfa/core';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { satelliteMessages } from '../../i18n/satellite';
import { useFrameStatus } from '../../state/satellite/useFrameStatus';
import { MapHint } from '../map/MapHint';

interface Props {
  frame: SatelliteFrame;
  point: LatLon;
}

export function FrameStatusHint({ frame, point }: Props): ReactNode {
  const { frameStatuses } = useMessages(satelliteMessages);
  const status = useFrameStatus(frame, point);
  return status === 'success' ? null : <MapHint message={frameStatuses[status]} />;
}

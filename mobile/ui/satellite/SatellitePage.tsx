import type { LatLon } from '@dinfa/core';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { GlobeXIcon } from 'phosphor-react-native/src/icons/GlobeX';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { errorMessages } from '../../i18n/errors';
import { useMessages } from '../../i18n/messages';
import { satelliteMessages } from '../../i18n/satellite';
import { useIsOffline } from '../../state/queries/useIsOffline';
import { useSatelliteFrames } from '../../state/satellite/useSatelliteFrames';
import { Button } from '../Button';
import { Skeleton } from '../feedback/Skeleton';
import { StateMessage } from '../feedback/StateMessage';
import { useDescribeError } from '../feedback/useDescribeError';
import { Screen, ScreenFrame } from '../screen/Screen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { SatellitePlayer } from './SatellitePlayer';

const SKELETON_HEIGHTS = [360, 140];

interface Props {
  center?: LatLon;
  /** Defaults to the phone's zone. */
  timeZone?: string;
}

export function SatellitePage({ center, timeZone }: Props): ReactNode {
  const { retry } = useMessages(commonMessages);
  const { network } = useMessages(errorMessages);
  const messages = useMessages(satelliteMessages);
  const describeError = useDescribeError();
  const { data, error, isFetching, refetch } = useSatelliteFrames(center);
  const isOffline = useIsOffline(error);
  const header = <ScreenHeader title={messages.satellite} />;

  // Cached frames are not shown here, because a map whose tiles fail looks like a clear sky.
  if (error || isOffline) {
    return (
      <Screen header={header}>
        <StateMessage
          icon={CloudSlashIcon}
          title={messages.unavailable}
          message={isOffline ? network : describeError(error)}
        >
          <Button label={retry} isBusy={isFetching} onPress={refetch} />
        </StateMessage>
      </Screen>
    );
  }
  if (!data || data.frames.length === 0) {
    return (
      <Screen header={header}>
        {data ? (
          <StateMessage
            icon={GlobeXIcon}
            title={messages.notCovered}
            message={messages.notCoveredHint}
          />
        ) : (
          <Skeleton cardHeights={SKELETON_HEIGHTS} />
        )}
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <SatellitePlayer frames={data.frames} center={center} timeZone={timeZone} />
    </ScreenFrame>
  );
}

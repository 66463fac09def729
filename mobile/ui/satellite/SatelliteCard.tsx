import { router } from 'expo-router';
import { GlobeHemisphereEastIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereEast';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../i18n/dates';
import { useMessages } from '../../i18n/messages';
import { satelliteMessages } from '../../i18n/satellite';
import { useForecast } from '../../state/forecast/useForecast';
import type { ForecastLocation } from '../../state/location/useSelectedLocation';
import { useIsOffline } from '../../state/queries/useIsOffline';
import { useSatelliteFrames } from '../../state/satellite/useSatelliteFrames';
import { useNow } from '../../state/useNow';
import { Card } from '../Card';
import { SettingsRow } from '../SettingsRow';
import { Touchable } from '../Touchable';
import { CloudMap } from './CloudMap';

function openSatellite(): void {
  router.push('/satellite');
}

interface Props {
  location: ForecastLocation;
  /** False until the card is in view, because its tiles are larger than the whole forecast. */
  shouldLoadMap: boolean;
}

/** The newest frame around `location`, as the entry to the Satellite screen. */
export function SatelliteCard({ location, shouldLoadMap }: Props): ReactNode {
  const messages = useMessages(satelliteMessages);
  const { formatTime, formatAge } = useDateFormatter(useForecast(location).forecast?.timeZone);
  const now = useNow();
  const { data, isError } = useSatelliteFrames(location.point);
  const isUnavailable = useIsOffline() || isError;
  const frame = isUnavailable ? undefined : data?.frames.at(-1);

  const getHint = (): string => {
    if (frame) return messages.frameCaption(formatTime(frame.time), formatAge(frame.time, now));
    if (isUnavailable) return messages.unavailable;
    return data ? messages.notCovered : messages.cardHint;
  };

  return (
    <Card isUnpadded>
      <SettingsRow
        icon={GlobeHemisphereEastIcon}
        label={messages.satellite}
        hint={getHint()}
        onPress={openSatellite}
      />
      {frame && (
        <Touchable aria-hidden onPress={openSatellite} style={styles.preview}>
          {shouldLoadMap && <CloudMap isStatic center={location.point} frame={frame} />}
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { height: 180 } });

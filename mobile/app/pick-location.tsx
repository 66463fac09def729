import type { LatLon } from '@dinfa/core';
import { useState, type ReactNode } from 'react';
import { locationMessages } from '../i18n/location';
import { useMessages } from '../i18n/messages';
import { useSelectLocation } from '../state/location/useSelectedLocation';
import { useVertexEditor } from '../state/map/useVertexEditor';
import { Button } from '../ui/Button';
import { PinEditor } from '../ui/map/PinEditor';
import { ScreenFrame } from '../ui/screen/Screen';
import { navigateBack, ScreenHeader } from '../ui/screen/ScreenHeader';

export default function PickLocationScreen(): ReactNode {
  const messages = useMessages(locationMessages);
  const selectLocation = useSelectLocation();
  const [points, setPoints] = useState<LatLon[]>([]);
  const editor = useVertexEditor(points, setPoints);
  const [point] = points;

  const confirmPoint = (): void => {
    if (point) selectLocation({ kind: 'point', point });
    navigateBack();
  };

  return (
    <ScreenFrame header={<ScreenHeader title={messages.chooseLocation} />}>
      <PinEditor editor={editor}>
        <Button label={messages.showForecastHere} isDisabled={!point} onPress={confirmPoint} />
      </PinEditor>
    </ScreenFrame>
  );
}

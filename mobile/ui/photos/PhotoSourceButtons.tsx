import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { composerMessages } from '../../i18n/composer';
import { useMessages } from '../../i18n/messages';
import type { PhotoLimits, PhotoSource } from '../../state/dependencies/photos';
import { useServices } from '../../state/ServicesProvider';
import { Button } from '../Button';
import { showToast } from '../feedback/toast';
import { useAction } from '../feedback/useAction';
import { useOfferSettings } from '../feedback/useOfferSettings';
import { Row } from '../Layout';
import { useStableCallback } from '../useStableCallback';

interface Props extends PhotoLimits {
  userId: string;
  onPicked: (fileNames: string[]) => void;
  /** Reports the time from opening the picker until the photos are compressed. */
  onBusyChange: (isBusy: boolean) => void;
}

export function PhotoSourceButtons({
  userId,
  onPicked,
  onBusyChange,
  ...limits
}: Props): ReactNode {
  const { photos } = useServices();
  const messages = useMessages(composerMessages);
  // The caller's state can change while a slow phone compresses the photos.
  const reportPicked = useStableCallback(onPicked);

  const receivePhotos = async (result: Promise<string[]>): Promise<void> => {
    onBusyChange(true);
    try {
      const fileNames = await result;
      if (fileNames.length > 0) reportPicked(fileNames);
    } finally {
      onBusyChange(false);
    }
  };
  const pickPhotos = (source: PhotoSource): Promise<void> =>
    receivePhotos(photos.pickPhotos(userId, { ...limits, source }));

  const recovery = useAction(() => receivePhotos(photos.recoverPhotos(userId, limits)));
  const startRecovery = useStableCallback(recovery.startAction);
  useEffect(() => startRecovery(), [startRecovery]);

  const offerSettings = useOfferSettings('camera');
  const gallery = useAction(() => pickPhotos('gallery'));
  const camera = useAction(async () => {
    const permission = await photos.requestCameraPermission();
    if (permission === 'granted') await pickPhotos('camera');
    else if (permission === 'blocked') offerSettings();
    else showToast(messages.cameraDenied);
  });

  const sources = [
    { label: messages.camera, icon: CameraIcon, action: camera },
    { label: messages.gallery, icon: ImagesIcon, action: gallery },
  ];
  return (
    <Row gap="sm" isWrapping>
      {sources.map(({ label, icon, action }) => (
        <View key={label} style={styles.cell}>
          <Button
            label={label}
            icon={icon}
            variant="secondary"
            isBusy={action.isRunning}
            isDisabled={camera.isRunning || gallery.isRunning}
            onPress={action.startAction}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });

import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { PermissionState } from '../../state/dependencies/geolocation';
import type { QrCameraProps, QrScanner } from '../../state/dependencies/qrScanner';

export class FakeQrScanner implements QrScanner {
  /** What the user answers to the permission prompt. */
  promptAnswer: PermissionState = 'granted';

  requestPermission = async () => this.promptAnswer;
  QrCamera = (props: QrCameraProps) => <View testID="qr-camera" {...props} />;
}

export async function scanQrCode(text: string) {
  const camera = await screen.findByTestId('qr-camera');
  await act(async () => fireEvent(camera, 'scan', text));
}

import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QrCameraProps, QrScanner } from '../state/dependencies/qrScanner';
import { toPermissionState } from './permissions';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function QrCamera({ onScan, onError }: QrCameraProps): ReactNode {
  return (
    <CameraView
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const qrScanner: QrScanner = {
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionState),
  QrCamera,
};

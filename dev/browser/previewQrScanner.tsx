import type { QrCameraProps, QrScanner } from '@dinfa/mobile/state/dependencies/qrScanner';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

/** Takes the text of a QR code from the keyboard. */
function QrCamera({ onScan }: QrCameraProps): ReactNode {
  return (
    <TextInput
      aria-label="QR text"
      placeholder="QR text, then Enter"
      placeholderTextColor="silver"
      onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
      style={styles.input}
    />
  );
}

export const previewQrScanner: QrScanner = { requestPermission: async () => 'granted', QrCamera };

const styles = StyleSheet.create({
  input: { flex: 1, textAlign: 'center', color: 'white', backgroundColor: 'black' },
});

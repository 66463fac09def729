import { parsePairingUrl, type StationPairing } from '@dinfa/core';
import { useIsFocused } from 'expo-router';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/messages';
import { stationMessages } from '../../i18n/stations';
import { useServices } from '../../state/ServicesProvider';
import { mapColors, radii } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { useAction } from '../feedback/useAction';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useOfferSettings } from '../feedback/useOfferSettings';
import { FieldError } from '../forms/FieldError';
import { Text } from '../Text';

interface ScanState {
  step: 'idle' | 'scanning' | 'scanned';
  failure?: keyof typeof stationMessages.en.scanFailures;
}

export function ScanCard({ onScan }: { onScan: (pairing: StationPairing) => void }): ReactNode {
  const { qrScanner, playHapticTap, crashReporter } = useServices();
  const offerSettings = useOfferSettings('camera');
  const messages = useMessages(stationMessages);
  const isFocused = useIsFocused();
  const [{ step, failure }, setState] = useState<ScanState>({ step: 'idle' });
  useAnnouncement(step === 'scanned' ? messages.scanned : null);
  const failureText = <FieldError message={failure && messages.scanFailures[failure]} />;

  const openCamera = useAction(async () => {
    Keyboard.dismiss();
    const permission = await qrScanner.requestPermission();
    setState(
      permission === 'granted' ? { step: 'scanning' } : { step: 'idle', failure: permission },
    );
    if (permission === 'blocked') offerSettings();
  });
  const readQrText = (text: string): void => {
    const pairing = parsePairingUrl(text);
    if (!pairing) {
      setState({ step: 'scanning', failure: 'foreignCode' });
      return;
    }
    setState({ step: 'scanned' });
    playHapticTap().catch(crashReporter.recordError);
    onScan(pairing);
  };

  if (step === 'scanning' && isFocused) {
    return (
      <Card>
        <View style={styles.camera}>
          <qrScanner.QrCamera
            onScan={readQrText}
            onError={() => setState({ step: 'idle', failure: 'unavailable' })}
          />
          <View style={styles.viewfinder} />
        </View>
        {failure ? failureText : <Text color="secondary">{messages.aimHint}</Text>}
        <Button
          variant="plain"
          label={messages.stopScanning}
          onPress={() => setState({ step: 'idle' })}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Button
        variant="secondary"
        icon={QrCodeIcon}
        label={messages.scan}
        onPress={openCamera.startAction}
      />
      {failure ? (
        failureText
      ) : (
        <Text color={step === 'scanned' ? 'good' : 'secondary'}>
          {step === 'scanned' ? messages.scanned : messages.scanHint}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  camera: { aspectRatio: 1, borderRadius: radii.cell, overflow: 'hidden' },
  viewfinder: {
    position: 'absolute',
    inset: '16%',
    borderWidth: 3,
    borderRadius: radii.cell,
    borderColor: mapColors.casing,
    pointerEvents: 'none',
  },
});

import { Alert } from 'react-native';
import type { Confirmation } from '../state/dependencies';

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: (): void => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: (): void => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

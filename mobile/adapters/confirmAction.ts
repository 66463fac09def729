import { Alert } from 'react-native';
import type { Confirmation } from '../state/dependencies';

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive = true } = confirmation;
  const confirmStyle = isDestructive ? 'destructive' : 'default';
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: (): void => resolve(false) },
        { text: confirmLabel, style: confirmStyle, onPress: (): void => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

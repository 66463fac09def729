import { Alert, type AlertButton } from 'react-native';
import type { FakeOutcome } from '../fakes/FakeBilling';

const TITLE = 'Fake store';
const MESSAGE = 'Choose the outcome of this purchase. Nothing is charged.';

/** Uses two dialogs, because an Android dialog has at most three buttons. */
export function choosePurchaseOutcome(): Promise<FakeOutcome> {
  return new Promise((resolve) => {
    const createButtons = (...outcomes: FakeOutcome[]): AlertButton[] =>
      outcomes.map((outcome) => ({ text: outcome, onPress: () => resolve(outcome) }));
    const showOtherOutcomes = (): void =>
      Alert.alert(TITLE, MESSAGE, createButtons('pending', 'failed', 'refunded'));
    Alert.alert(TITLE, MESSAGE, [
      { text: 'other…', onPress: showOtherOutcomes },
      ...createButtons('cancelled', 'active'),
    ]);
  });
}

import { useMessages } from '../../i18n/messages';
import { storeMessages } from '../../i18n/store';
import { StoreUnavailableError } from '../../state/dependencies/billing';
import type { PurchaseContext } from '../../state/purchases/purchaseFlows';
import { usePurchaseContext } from '../../state/purchases/usePurchases';
import { useSignInGuard } from '../accounts/useSignInGuard';
import { showToast } from '../feedback/toast';
import { useAction, type Action } from '../feedback/useAction';

/** Wraps a call to the app store. A guest is sent to sign-in first. */
export function useStoreAction(performAction: (context: PurchaseContext) => Promise<void>): Action {
  const messages = useMessages(storeMessages);
  const context = usePurchaseContext();
  const requireSignIn = useSignInGuard();
  const { startAction, isRunning } = useAction(async () => {
    try {
      await performAction(context);
    } catch (error) {
      if (!(error instanceof StoreUnavailableError)) throw error;
      showToast(messages.unavailable);
    }
  });
  return { startAction: () => requireSignIn(startAction), isRunning };
}

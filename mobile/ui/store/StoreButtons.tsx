import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { storeMessages } from '../../i18n/store';
import type { StoreProduct } from '../../state/dependencies/billing';
import { buyProduct, restorePurchases } from '../../state/purchases/purchaseFlows';
import { useIsOffline } from '../../state/queries/useIsOffline';
import { Button } from '../Button';
import { showToast } from '../feedback/toast';
import { Column } from '../Layout';
import { Text } from '../Text';
import { useStoreAction } from './useStoreAction';

interface BuyButtonProps {
  product: StoreProduct;
  /** The button stays during a pending payment, because no store reports a declined one. */
  isPaymentPending: boolean;
}

export function BuyButton({ product, isPaymentPending }: BuyButtonProps): ReactNode {
  const messages = useMessages(storeMessages);
  const { startAction, isRunning } = useStoreAction(async (context) => {
    const outcome = await buyProduct(context, product.id);
    // The product's card shows every other outcome.
    if (outcome === 'cancelled' || outcome === 'unconfirmed') showToast(messages.outcomes[outcome]);
  });
  return (
    <Button
      variant={isPaymentPending ? 'secondary' : 'primary'}
      label={messages.buy(product.price)}
      isBusy={isRunning}
      isDisabled={useIsOffline()}
      onPress={startAction}
    />
  );
}

export function RestoreButton(): ReactNode {
  const messages = useMessages(storeMessages);
  const { startAction, isRunning } = useStoreAction(async (context) => {
    const isRestored = await restorePurchases(context);
    showToast(isRestored ? messages.restored : messages.nothingToRestore);
  });
  return (
    <Column>
      <Button
        variant="plain"
        icon={ArrowCounterClockwiseIcon}
        label={messages.restore}
        isBusy={isRunning}
        isDisabled={useIsOffline()}
        onPress={startAction}
      />
      <Text variant="caption" color="secondary" isCentered>
        {messages.restoreHint}
      </Text>
    </Column>
  );
}

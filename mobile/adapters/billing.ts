import { PRODUCT_IDS } from '@dinfa/core';
import { requireNativeModule } from 'expo';
import {
  StoreUnavailableError,
  type Billing,
  type StoreProduct,
} from '../state/dependencies/billing';

/** The interface of modules/store-billing on both platforms. */
interface StoreBillingModule extends Omit<Billing, 'listProducts' | 'subscribeToTransactions'> {
  listProducts: (productIds: readonly string[]) => Promise<StoreProduct[]>;
  addListener: (eventName: 'onTransactionsChanged', listener: () => void) => { remove: () => void };
}

function throwBillingError(error: unknown): never {
  if (error instanceof Error && 'code' in error && error.code === 'ERR_STORE_UNAVAILABLE') {
    throw new StoreUnavailableError(error.message, { cause: error });
  }
  throw error;
}

export function createBilling(): Billing {
  const store = requireNativeModule<StoreBillingModule>('StoreBilling');
  return {
    listProducts: () => store.listProducts(PRODUCT_IDS).catch(throwBillingError),
    purchase: (productId, userId) => store.purchase(productId, userId).catch(throwBillingError),
    restore: () => store.restore().catch(throwBillingError),
    listUnfinishedTransactions: () => store.listUnfinishedTransactions().catch(throwBillingError),
    finishTransaction: (id) => store.finishTransaction(id).catch(throwBillingError),
    subscribeToTransactions: (listener) => {
      const subscription = store.addListener('onTransactionsChanged', listener);
      return () => subscription.remove();
    },
  };
}

import { findCurrentPurchase, MINUTE_MS, type ProductId, type Purchase } from '@dinfa/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isRejection, isRequestError } from '../../api/errors';
import { useApi, useQueryScope, useUserId } from '../accounts/useSession';
import { StoreUnavailableError, type StoreProduct } from '../dependencies/billing';
import { useServices } from '../ServicesProvider';
import { DEVICE_SCOPE } from '../storage/keys';
import { deliverTransactions, type PurchaseContext } from './purchaseFlows';

const SYNC_RETRY_INTERVAL_MS = MINUTE_MS;

/** The context is valid only for a signed-in user. */
export function usePurchaseContext(): PurchaseContext {
  return { services: useServices(), api: useApi(), userId: useQueryScope() };
}

export function useStoreProducts(): UseQueryResult<StoreProduct[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: [DEVICE_SCOPE, 'storeProducts'],
    queryFn: () => billing.listProducts(),
  });
}

export function usePurchases(): UseQueryResult<Purchase[]> {
  return useQuery({
    queryKey: [useQueryScope(), 'purchases'],
    queryFn: useApi().purchases.listPurchases,
    enabled: useUserId() !== null,
  });
}

export function useIsProductOwned(productId: ProductId): boolean {
  return findCurrentPurchase(usePurchases().data ?? [], productId)?.state === 'active';
}

function isTemporaryApiFailure(error: unknown): boolean {
  return isRequestError(error) && !isRejection(error) && !(error instanceof StoreUnavailableError);
}

/** Delivers unfinished transactions at start-up, sign-in, foreground, reconnect and store events. */
export function usePurchaseSync(): void {
  const context = usePurchaseContext();
  const { userId } = context;
  const { billing, queryClient } = context.services;
  useQuery({
    queryKey: [userId, 'purchaseSync'],
    queryFn: async () => deliverTransactions(context, await billing.listUnfinishedTransactions()),
    enabled: useUserId() !== null,
    staleTime: 0,
    refetchInterval: ({ state }) => isTemporaryApiFailure(state.error) && SYNC_RETRY_INTERVAL_MS,
  });
  useEffect(
    () =>
      billing.subscribeToTransactions(() => {
        void queryClient.invalidateQueries({ queryKey: [userId, 'purchaseSync'] });
      }),
    [billing, queryClient, userId],
  );
}

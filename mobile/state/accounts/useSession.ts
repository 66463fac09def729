import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Api } from '../../api/createApi';
import { useServices } from '../ServicesProvider';
import { DEVICE_SCOPE } from '../storage/keys';
import { createSessionApi } from './session';

/** Returns the signed-in user's id, or null for a guest. */
export function useUserId(): string | null {
  return useStore(useServices().sessionStore, ({ session }) => session?.userId ?? null);
}

/** Returns the first element of a query key for data that depends on who asks. */
export function useQueryScope(): string {
  return useUserId() ?? DEVICE_SCOPE;
}

/** Returns the API client of the session at render time, which matches `useQueryScope`. */
export function useApi(): Api {
  const services = useServices();
  const session = useStore(services.sessionStore, (state) => state.session);
  return useMemo(() => createSessionApi(services, session), [services, session]);
}

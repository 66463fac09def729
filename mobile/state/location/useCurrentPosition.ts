import type { LatLon } from '@dinfa/core';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../ServicesProvider';
import { DEVICE_SCOPE } from '../storage/keys';
import { locateDevice } from './locateDevice';

interface CurrentPosition {
  /** The last known position. Null without permission or before the first fix. */
  point: LatLon | null;
  isLocating: boolean;
  refreshPosition: () => Promise<unknown>;
}

/** Locates the phone on mount and on return to the foreground, without a permission prompt. */
export function useCurrentPosition(): CurrentPosition {
  const services = useServices();
  const point = useStore(services.locationStore, (state) => state.lastPosition);
  const { isPending, refetch } = useQuery({
    queryKey: [DEVICE_SCOPE, 'position'],
    queryFn: () => locateDevice(services, { precision: 'approximate', shouldPrompt: false }),
    refetchOnWindowFocus: 'always',
  });
  return { point, isLocating: isPending, refreshPosition: refetch };
}

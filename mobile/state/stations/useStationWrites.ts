import type {
  DeviceCommandInput,
  DeviceInput,
  ExternalDevice,
  Station,
  StationDetail,
  StationLink,
  StationUpdate,
} from '@dinfa/core';
import { useQueryClient } from '@tanstack/react-query';
import { useApi, useQueryScope } from '../accounts/useSession';
import { updateCachedQuery } from '../queries/queryClient';
import { removeItem, replaceItem, upsertItem } from '../writes/listUpdates';

interface StationWrites {
  linkStation: (link: StationLink) => Promise<Station>;
  updateStation: (id: string, update: StationUpdate) => Promise<void>;
  unlinkStation: (id: string) => Promise<void>;
  addDevice: (stationId: string, input: DeviceInput) => Promise<void>;
  removeDevice: (device: ExternalDevice) => Promise<void>;
  sendCommand: (device: ExternalDevice, input: DeviceCommandInput) => Promise<void>;
}

/** These writes bypass the offline queue: a pump must not start when the signal returns. */
export function useStationWrites(): StationWrites {
  const api = useApi().stations;
  const scope = useQueryScope();
  const queryClient = useQueryClient();

  const updateList = (update: (stations: Station[]) => Station[]): Promise<void> =>
    updateCachedQuery(queryClient, [scope, 'stations'], update);
  const updateDetail = (
    id: string,
    getChanges: (station: StationDetail) => Partial<StationDetail>,
  ): Promise<void> =>
    updateCachedQuery<StationDetail>(queryClient, [scope, 'stations', id], (station) => ({
      ...station,
      ...getChanges(station),
    }));
  /** The server may have applied a write whose response was lost. */
  const refetchAndThrow = (error: unknown): never => {
    void queryClient.invalidateQueries({ queryKey: [scope, 'stations'] });
    throw error;
  };

  return {
    linkStation: async (link) => {
      const station = await api.linkStation(link).catch(refetchAndThrow);
      await updateList((stations) => upsertItem(stations, station));
      return station;
    },
    updateStation: async (id, update) => {
      const station = await api.updateStation(id, update).catch(refetchAndThrow);
      await updateList((stations) => replaceItem(stations, station));
      await updateDetail(id, () => update);
    },
    unlinkStation: async (id) => {
      await api.unlinkStation(id).catch(refetchAndThrow);
      await updateList((stations) => removeItem(stations, id));
      queryClient.removeQueries({ queryKey: [scope, 'stations', id] });
      queryClient.removeQueries({ queryKey: [scope, 'readings', id] });
    },
    addDevice: async (stationId, input) => {
      const device = await api.addDevice(stationId, input).catch(refetchAndThrow);
      await updateDetail(stationId, ({ devices }) => ({
        devices: [
          ...devices.filter(({ slot }) => slot < device.slot),
          device,
          ...devices.filter(({ slot }) => slot > device.slot),
        ],
      }));
    },
    removeDevice: async (device) => {
      await api.removeDevice(device).catch(refetchAndThrow);
      await updateDetail(device.stationId, ({ devices }) => ({
        devices: removeItem(devices, device.id),
      }));
    },
    sendCommand: async (device, input) => {
      const latestCommand = await api.sendCommand(device, input).catch(refetchAndThrow);
      await updateDetail(device.stationId, ({ devices }) => ({
        devices: devices.map((item) => (item.id === device.id ? { ...item, latestCommand } : item)),
      }));
    },
  };
}

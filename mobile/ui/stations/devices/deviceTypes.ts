import type { DeviceDirection } from '@dinfa/core';
import { EngineIcon } from 'phosphor-react-native/src/icons/Engine';
import { PipeIcon } from 'phosphor-react-native/src/icons/Pipe';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { PlugsIcon } from 'phosphor-react-native/src/icons/Plugs';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import { deviceMessages } from '../../../i18n/devices';
import { useMessages } from '../../../i18n/messages';
import type { Glyph } from '../../Icon';

interface DeviceType {
  type: keyof typeof deviceMessages.en.types;
  icon: Glyph;
  defaultDirection: DeviceDirection;
}

export const DEVICE_TYPES: DeviceType[] = [
  { type: 'soilSensor', icon: PlantIcon, defaultDirection: 'send' },
  { type: 'waterLevelSensor', icon: WavesIcon, defaultDirection: 'send' },
  { type: 'pump', icon: EngineIcon, defaultDirection: 'receive' },
  { type: 'valve', icon: PipeIcon, defaultDirection: 'receive' },
  { type: 'other', icon: PlugsIcon, defaultDirection: 'both' },
];

/** The API accepts any text as a type, and an unknown one is shown as it is. */
export function useDeviceTypeStyle(type: string): { label: string; icon: Glyph } {
  const { types } = useMessages(deviceMessages);
  const knownType = DEVICE_TYPES.find((candidate) => candidate.type === type);
  if (!knownType) return { label: type, icon: PlugsIcon };
  return { label: types[knownType.type], icon: knownType.icon };
}

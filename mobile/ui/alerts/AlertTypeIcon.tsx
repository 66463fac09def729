import type { AlertType } from '@dinfa/core';
import { CloudLightningIcon } from 'phosphor-react-native/src/icons/CloudLightning';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { ThermometerIcon } from 'phosphor-react-native/src/icons/Thermometer';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { ReactNode } from 'react';
import { Icon } from '../Icon';

const ICONS = {
  storm: { glyph: CloudLightningIcon, color: 'heading' },
  rain: { glyph: CloudRainIcon, color: 'rainBar' },
  wind: { glyph: WindIcon, color: 'heading' },
  tempChange: { glyph: ThermometerIcon, color: 'temperatureLine' },
} as const;

export function AlertTypeIcon({ type }: { type: AlertType }): ReactNode {
  return <Icon {...ICONS[type]} size={26} weight="duotone" />;
}

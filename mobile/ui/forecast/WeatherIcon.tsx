import type { WeatherCondition } from '@dinfa/core';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudFogIcon } from 'phosphor-react-native/src/icons/CloudFog';
import { CloudLightningIcon } from 'phosphor-react-native/src/icons/CloudLightning';
import { CloudMoonIcon } from 'phosphor-react-native/src/icons/CloudMoon';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { CloudSnowIcon } from 'phosphor-react-native/src/icons/CloudSnow';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactNode } from 'react';
import type { ColorName } from '../../theme';
import { Icon, type Glyph } from '../Icon';

type IconStyle = { glyph: Glyph; color: ColorName };

const DAY_ICONS: Record<WeatherCondition, IconStyle> = {
  clear: { glyph: SunIcon, color: 'temperatureLine' },
  partlyCloudy: { glyph: CloudSunIcon, color: 'temperatureLine' },
  overcast: { glyph: CloudIcon, color: 'secondary' },
  fog: { glyph: CloudFogIcon, color: 'secondary' },
  drizzle: { glyph: CloudRainIcon, color: 'rainBar' },
  rain: { glyph: CloudRainIcon, color: 'rainBar' },
  heavyRain: { glyph: CloudRainIcon, color: 'rain' },
  snow: { glyph: CloudSnowIcon, color: 'low' },
  thunderstorm: { glyph: CloudLightningIcon, color: 'heading' },
};

const NIGHT_ICONS: Record<WeatherCondition, IconStyle> = {
  ...DAY_ICONS,
  clear: { glyph: MoonIcon, color: 'low' },
  partlyCloudy: { glyph: CloudMoonIcon, color: 'low' },
};

interface Props {
  condition: WeatherCondition | null;
  size: number;
  isNight?: boolean;
}

export function WeatherIcon({ condition, size, isNight }: Props): ReactNode {
  if (!condition) return <Icon glyph={MinusIcon} size={size} />;
  return <Icon {...(isNight ? NIGHT_ICONS : DAY_ICONS)[condition]} size={size} weight="duotone" />;
}

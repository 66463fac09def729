import type { PostActivity } from '@dinfa/core';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { GrainsIcon } from 'phosphor-react-native/src/icons/Grains';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import type { Glyph } from '../Icon';

export const ACTIVITY_ICONS: Record<PostActivity, Glyph> = {
  planting: PlantIcon,
  harvest: GrainsIcon,
  weather: CloudSunIcon,
  other: ChatCircleIcon,
};

import type { MeasurementTool } from '@dinfa/core';
import { router } from 'expo-router';
import { CircleDashedIcon } from 'phosphor-react-native/src/icons/CircleDashed';
import { PolygonIcon } from 'phosphor-react-native/src/icons/Polygon';
import { ShovelIcon } from 'phosphor-react-native/src/icons/Shovel';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import type { ReactNode } from 'react';
import { landMessages } from '../../i18n/land';
import { useMessages } from '../../i18n/messages';
import { Card, Divider } from '../Card';
import type { Glyph } from '../Icon';
import { SettingsRow } from '../SettingsRow';

export const TOOL_ICONS: Record<MeasurementTool, Glyph> = {
  survey: PolygonIcon,
  pond: ShovelIcon,
  fill: TruckIcon,
  radius: CircleDashedIcon,
};

export const TOOL_PATHS: Record<MeasurementTool, string> = {
  survey: '/land/survey',
  pond: '/land/soil',
  fill: '/land/soil',
  radius: '/land/radius',
};

export function ToolsCard(): ReactNode {
  const messages = useMessages(landMessages);
  return (
    <Card isUnpadded>
      <SettingsRow
        icon={TOOL_ICONS.survey}
        label={messages.tools.survey}
        hint={messages.surveyHint}
        onPress={() => router.push(TOOL_PATHS.survey)}
      />
      <Divider />
      <SettingsRow
        icon={TOOL_ICONS.pond}
        label={messages.soilVolume}
        hint={messages.soilHint}
        onPress={() => router.push(TOOL_PATHS.pond)}
      />
      <Divider />
      <SettingsRow
        icon={TOOL_ICONS.radius}
        label={messages.tools.radius}
        hint={messages.radiusHint}
        onPress={() => router.push(TOOL_PATHS.radius)}
      />
    </Card>
  );
}

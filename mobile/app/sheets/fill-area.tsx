import { calculateMeasurement, roundNumber } from '@dinfa/core';
import { router } from 'expo-router';
import { FarmIcon } from 'phosphor-react-native/src/icons/Farm';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { landMessages } from '../../i18n/land';
import { useMessages } from '../../i18n/messages';
import { soilMessages } from '../../i18n/soil';
import { useFillDraft } from '../../state/land/toolDrafts';
import { useMeasurements } from '../../state/land/useMeasurements';
import { useToolResult } from '../../state/land/useToolResult';
import { usePlots } from '../../state/plots/usePlots';
import { CardSection, Divider } from '../../ui/Card';
import type { Glyph } from '../../ui/Icon';
import { TOOL_ICONS, TOOL_PATHS } from '../../ui/land/ToolsCard';
import { useLandFormatter } from '../../ui/land/useLandFormatter';
import { navigateBack } from '../../ui/screen/ScreenHeader';
import { Sheet } from '../../ui/screen/Sheet';
import { SettingsRow } from '../../ui/SettingsRow';
import { Text } from '../../ui/Text';

interface AreaOption {
  icon: Glyph;
  label: string;
  areaM2: number;
}

/** Lists the unsaved survey, the saved surveys and circles, and the plots that have an area. */
function useAreaOptions(): AreaOption[] {
  const { tools } = useMessages(landMessages);
  const { currentSurvey } = useMessages(soilMessages);
  const survey = useToolResult('survey').measurement;
  const surveyAreaM2 = survey && calculateMeasurement(survey).areaM2;
  const { measurements } = useMeasurements();
  const { plots } = usePlots();
  return [
    { icon: TOOL_ICONS.survey, label: currentSurvey, areaM2: surveyAreaM2 ?? 0 },
    ...measurements
      .filter(({ tool }) => tool === 'survey' || tool === 'radius')
      .map(({ tool, name, areaM2 }) => ({
        icon: TOOL_ICONS[tool],
        label: name || tools[tool],
        areaM2: areaM2 ?? 0,
      })),
    ...plots.map(({ name, areaM2 }) => ({ icon: FarmIcon, label: name, areaM2 })),
  ].filter((option) => option.areaM2 > 0);
}

export default function FillAreaSheet(): ReactNode {
  const messages = useMessages(soilMessages);
  const { formatArea } = useLandFormatter();
  const { updateDraft } = useFillDraft();
  const options = useAreaOptions();

  const applyArea = (areaM2: number): void => {
    updateDraft({ area: String(roundNumber(areaM2, 1)), areaUnit: 'm2' });
    navigateBack();
  };

  return (
    <Sheet title={messages.chooseArea}>
      <FlatList
        data={options}
        renderItem={({ item: { icon, label, areaM2 } }) => (
          <SettingsRow
            icon={icon}
            label={label}
            hint={formatArea(areaM2)}
            onPress={() => applyArea(areaM2)}
          />
        )}
        ListEmptyComponent={
          <CardSection>
            <Text color="secondary">{messages.noAreas}</Text>
          </CardSection>
        }
      />
      <Divider />
      <SettingsRow
        icon={PlusIcon}
        label={messages.measureArea}
        onPress={() => router.replace(TOOL_PATHS.survey)}
      />
    </Sheet>
  );
}

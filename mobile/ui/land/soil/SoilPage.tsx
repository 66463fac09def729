import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import type { ReactNode } from 'react';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { soilMessages } from '../../../i18n/soil';
import { unitMessages } from '../../../i18n/units';
import type { Draft } from '../../../state/drafts/useDraft';
import { useSoilToolDraft, type HaulageDraft } from '../../../state/land/toolDrafts';
import type { HaulageFields } from '../../../state/land/toolForms';
import { Card, CardHeader } from '../../Card';
import { NumberField } from '../../forms/NumberField';
import { Screen } from '../../screen/Screen';
import { ScreenHeader } from '../../screen/ScreenHeader';
import { SegmentedControl } from '../../SegmentedControl';
import { Text } from '../../Text';
import { ClearDraftButton } from '../ClearDraftButton';
import { ControlPair } from '../ControlPair';
import { ResultButton } from '../ResultButton';

const SOIL_TOOLS = ['pond', 'fill'] as const;

interface Props {
  draft: Draft<HaulageDraft>;
  fields: HaulageFields;
  hasResult: boolean;
  /** The tool's own fields and its result. */
  children: ReactNode;
}

/** The parts that the pond and fill tools share: the tool switch and the truck fields. */
export function SoilPage({ draft, fields, hasResult, children }: Props): ReactNode {
  const land = useMessages(landMessages);
  const messages = useMessages(soilMessages);
  const units = useMessages(unitMessages);
  const toolDraft = useSoilToolDraft();
  const { tool } = toolDraft.value;
  return (
    <Screen
      header={
        <ScreenHeader title={land.soilVolume}>
          <ClearDraftButton draft={draft} />
        </ScreenHeader>
      }
      footer={hasResult && <ResultButton tool={tool} />}
    >
      <SegmentedControl
        label={land.soilVolume}
        options={SOIL_TOOLS.map((value) => ({ value, label: land.tools[value] }))}
        value={tool}
        onChange={(newTool) => toolDraft.updateDraft({ tool: newTool })}
      />
      <Card>{children}</Card>
      <Card>
        <CardHeader icon={TruckIcon} title={messages.trucks} />
        <ControlPair>
          <NumberField
            label={messages.truckCapacity}
            unit={units.m3}
            input={fields.truckCapacityM3}
            onChangeText={(truckCapacityM3) => draft.updateDraft({ truckCapacityM3 })}
          />
          <NumberField
            label={messages.allowances[tool]}
            unit="%"
            input={fields.allowancePct}
            onChangeText={(allowancePct) => draft.updateDraft({ allowancePct })}
          />
        </ControlPair>
        <Text variant="caption" color="secondary">
          {messages.allowanceHints[tool]}
        </Text>
        <NumberField
          label={messages.pricePerLoad}
          placeholder={messages.optional}
          input={fields.pricePerLoad}
          onChangeText={(pricePerLoad) => draft.updateDraft({ pricePerLoad })}
        />
      </Card>
    </Screen>
  );
}

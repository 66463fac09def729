import { ALERT_THRESHOLDS, alertRuleSchema, CURRENT_LOCATION_ID } from '@dinfa/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { alertMessages } from '../../i18n/alerts';
import { useMessages } from '../../i18n/messages';
import {
  getRuleSetting,
  useAlertRules,
  useSaveRule,
  type RuleSetting,
} from '../../state/alerts/useAlertRules';
import { useCurrentPosition } from '../../state/location/useCurrentPosition';
import { toPlotLocation, type ForecastLocation } from '../../state/location/useSelectedLocation';
import { usePlots } from '../../state/plots/usePlots';
import { RulePreview } from '../../ui/alerts/RulePreview';
import { useRuleForm } from '../../ui/alerts/useRuleForm';
import { Button } from '../../ui/Button';
import { CardSection } from '../../ui/Card';
import { useAction } from '../../ui/feedback/useAction';
import { NumberField } from '../../ui/forms/NumberField';
import { DismissTo } from '../../ui/screen/DismissTo';
import { navigateBack } from '../../ui/screen/ScreenHeader';
import { Sheet } from '../../ui/screen/Sheet';
import { SegmentedControl } from '../../ui/SegmentedControl';

const paramsSchema = alertRuleSchema.pick({ plotId: true, type: true });

function useRuleLocation(plotId: string): ForecastLocation | null {
  const plot = usePlots().plots.find(({ id }) => id === plotId);
  const { point } = useCurrentPosition();
  if (plot) return toPlotLocation(plot);
  return plotId === CURRENT_LOCATION_ID && point ? { kind: 'current', point } : null;
}

function RuleSheet({ rule }: { rule: RuleSetting }): ReactNode {
  const { plotId, type } = rule;
  const messages = useMessages(alertMessages);
  const location = useRuleLocation(plotId);
  const { editedRule, thresholdField, windowField } = useRuleForm(rule);
  const saveRule = useSaveRule();
  const save = useAction(async () => {
    if (editedRule) await saveRule({ ...editedRule, enabled: true });
    navigateBack();
  });

  return (
    <Sheet title={messages.types[type]}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <CardSection>
          <NumberField
            {...thresholdField}
            label={messages.thresholdLabels[type]}
            unit={messages.thresholdUnits[type]}
            hint={type === 'rain' ? messages.rainHint : undefined}
          />
          <SegmentedControl
            label={messages.presets}
            options={ALERT_THRESHOLDS[type].presets
              .map(String)
              .map((value) => ({ value, label: value }))}
            value={thresholdField.input.text}
            onChange={thresholdField.onChangeText}
          />
          {type === 'tempChange' && (
            <NumberField {...windowField} label={messages.window} unit={messages.hours} />
          )}
          {editedRule && location && <RulePreview condition={editedRule} location={location} />}
          <Button
            label={messages.saveAndEnable}
            isDisabled={!editedRule}
            isBusy={save.isRunning}
            onPress={save.startAction}
          />
        </CardSection>
      </ScrollView>
    </Sheet>
  );
}

export default function AlertRuleSheet(): ReactNode {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  const { rules, query } = useAlertRules();
  // The Alerts screen has the states for a guest and for rules that have not loaded.
  if (!params || !query.data) return <DismissTo path="/alerts" />;
  return <RuleSheet rule={getRuleSetting(rules, params.plotId, params.type)} />;
}

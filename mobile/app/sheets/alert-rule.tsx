import { ALERT_THRESHOLDS, alertTypeSchema, CURRENT_LOCATION_ID } from '@dinfa/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { alertMessages } from '../../i18n/alerts';
import { useMessages } from '../../i18n/messages';
import { getRuleSetting, useAlertRules, useSaveRule } from '../../state/alerts/useAlertRules';
import { useCurrentPosition } from '../../state/location/useCurrentPosition';
import { toPlotLocation, type ForecastLocation } from '../../state/location/useSelectedLocation';
import { usePlots } from '../../state/plots/usePlots';
import { RulePreview } from '../../ui/alerts/RulePreview';
import { useRuleForm } from '../../ui/alerts/useRuleForm';
import { Button } from '../../ui/Button';
import { CardSection } from '../../ui/Card';
import { useAction } from '../../ui/feedback/useAction';
import { NumberField } from '../../ui/forms/NumberField';
import { navigateBack } from '../../ui/screen/ScreenHeader';
import { Sheet } from '../../ui/screen/Sheet';
import { SegmentedControl } from '../../ui/SegmentedControl';

function useRuleLocation(plotId: string): ForecastLocation | null {
  const plot = usePlots().plots.find(({ id }) => id === plotId);
  const { point } = useCurrentPosition();
  if (plot) return toPlotLocation(plot);
  return plotId === CURRENT_LOCATION_ID && point ? { kind: 'current', point } : null;
}

export default function AlertRuleSheet(): ReactNode {
  const params = useLocalSearchParams<{ plotId: string; type: string }>();
  const type = alertTypeSchema.parse(params.type);
  const messages = useMessages(alertMessages);
  const location = useRuleLocation(params.plotId);
  const { editedRule, thresholdField, windowField } = useRuleForm(
    getRuleSetting(useAlertRules().rules, params.plotId, type),
  );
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

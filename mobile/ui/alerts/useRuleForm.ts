import { ALERT_THRESHOLDS, alertRuleInputSchema } from '@dinfa/core';
import { useState } from 'react';
import type { RuleSetting } from '../../state/alerts/useAlertRules';
import { readRequiredNumberInput, type NumberInput } from '../../state/numberInput';

interface FieldProps {
  input: NumberInput;
  onChangeText: (text: string) => void;
}

interface RuleForm {
  /** Undefined while a field is invalid. */
  editedRule: RuleSetting | undefined;
  thresholdField: FieldProps;
  windowField: FieldProps;
}

/** Validates a rule's numbers on every keystroke, for the live preview. */
export function useRuleForm(rule: RuleSetting): RuleForm {
  const [thresholdText, setThresholdText] = useState(String(rule.threshold));
  const [windowText, setWindowText] = useState(String(rule.windowH ?? ''));
  const { shape } = alertRuleInputSchema;
  const { min, max } = ALERT_THRESHOLDS[rule.type];
  const threshold = readRequiredNumberInput(thresholdText, shape.threshold.min(min).max(max));
  const windowH = readRequiredNumberInput(windowText, shape.windowH.unwrap().unwrap());
  const isWindowMissing = rule.type === 'tempChange' && windowH.value === undefined;

  return {
    editedRule:
      threshold.value === undefined || isWindowMissing
        ? undefined
        : { ...rule, threshold: threshold.value, windowH: windowH.value ?? null },
    thresholdField: { input: threshold, onChangeText: setThresholdText },
    windowField: { input: windowH, onChangeText: setWindowText },
  };
}

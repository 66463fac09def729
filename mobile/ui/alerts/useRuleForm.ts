import {
  ALERT_THRESHOLDS,
  alertRuleInputSchema,
  MAX_TEMPERATURE_WINDOW_H,
  parseTypedNumber,
} from '@dinfa/core';
import { useState } from 'react';
import { alertMessages } from '../../i18n/alerts';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import type { RuleSetting } from '../../state/alerts/useAlertRules';

type FieldName = 'threshold' | 'windowH';

interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

interface RuleForm {
  /** Undefined while a field is invalid. */
  editedRule: RuleSetting | undefined;
  getFieldProps: (name: FieldName) => FieldProps;
}

/** Validates a rule's numbers on every keystroke, for the live preview. */
export function useRuleForm(rule: RuleSetting): RuleForm {
  const { numberErrors } = useMessages(commonMessages);
  const messages = useMessages(alertMessages);
  const [texts, setTexts] = useState({
    threshold: String(rule.threshold),
    windowH: String(rule.windowH ?? ''),
  });

  const readNumber = (name: FieldName): number => {
    const typedNumber = parseTypedNumber(texts[name]);
    return 'value' in typedNumber ? typedNumber.value : NaN;
  };
  const result = alertRuleInputSchema.safeParse({
    ...rule,
    threshold: readNumber('threshold'),
    windowH: rule.type === 'tempChange' ? readNumber('windowH') : null,
  });

  const { min, max } = ALERT_THRESHOLDS[rule.type];
  const rangeErrors = {
    threshold: messages.outOfRange(min, max),
    windowH: messages.wholeHours(MAX_TEMPERATURE_WINDOW_H),
  };
  const findError = (name: FieldName): string | undefined => {
    const typedNumber = parseTypedNumber(texts[name]);
    if ('error' in typedNumber) return numberErrors[typedNumber.error];
    return result.error?.issues.some(({ path }) => path[0] === name)
      ? rangeErrors[name]
      : undefined;
  };

  return {
    editedRule: result.data && { ...rule, ...result.data },
    getFieldProps: (name) => ({
      value: texts[name],
      error: findError(name),
      onChangeText: (text) => setTexts({ ...texts, [name]: text }),
    }),
  };
}

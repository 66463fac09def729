import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { alertMessages } from '../../i18n/alerts';
import { useMessages } from '../../i18n/messages';
import { useSaveRule, type RuleSetting } from '../../state/alerts/useAlertRules';
import { useAction } from '../feedback/useAction';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { PendingPill } from '../StatusPill';
import { Switch } from '../Switch';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AlertTypeIcon } from './AlertTypeIcon';

interface Props {
  rule: RuleSetting;
  locationName: string;
}

export function AlertRuleRow({ rule, locationName }: Props): ReactNode {
  const messages = useMessages(alertMessages);
  const save = useAction(useSaveRule());
  const { plotId, type } = rule;
  return (
    <Row gap="md">
      <AlertTypeIcon type={type} />
      <Column isFlexible>
        <Touchable
          onPress={() => router.push({ pathname: '/sheets/alert-rule', params: { plotId, type } })}
        >
          <Text variant="bodyStrong" color="heading">
            {messages.types[type]}
          </Text>
          <Row gap="xs" isWrapping>
            <Text variant="label" color="link">
              {messages.conditions[type](rule)}
            </Text>
            <Icon glyph={PencilSimpleIcon} size={14} color="link" weight="bold" />
            {rule.isPending && <PendingPill />}
          </Row>
        </Touchable>
      </Column>
      <Switch
        label={messages.toggleRule(messages.types[type], locationName)}
        isOn={rule.enabled}
        onChange={(enabled) => save.startAction({ ...rule, enabled })}
      />
    </Row>
  );
}

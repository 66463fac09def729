import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { storeMessages } from '../../i18n/store';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

export function SupporterBadge(): ReactNode {
  return (
    <Row gap="xs">
      <Icon glyph={MedalIcon} size={16} color="good" weight="fill" />
      <Text variant="smallLabel" color="good">
        {useMessages(storeMessages).supporter}
      </Text>
    </Row>
  );
}

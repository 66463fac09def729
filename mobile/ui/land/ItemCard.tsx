import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  picture: ReactNode;
  title: string;
  isDisabled?: boolean;
  onPress: () => void;
  /** The lines below the title. */
  children: ReactNode;
}

/** A card in a list of measurements or boundaries. */
export function ItemCard({ picture, title, isDisabled, onPress, children }: Props): ReactNode {
  return (
    <Touchable disabled={isDisabled} onPress={onPress}>
      <Card>
        <Row gap="md">
          {picture}
          <Column align="flex-start" isFlexible>
            <Text variant="bodyStrong" color="heading" numberOfLines={2}>
              {title}
            </Text>
            {children}
          </Column>
          <Icon glyph={CaretRightIcon} size={16} weight="bold" />
        </Row>
      </Card>
    </Touchable>
  );
}

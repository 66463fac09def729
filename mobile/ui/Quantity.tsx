import type { ReactNode } from 'react';
import type { ColorName, TextVariant } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  value: string;
  unit: string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A bold number with its small unit, which moves to a second line where both do not fit. */
export function Quantity({
  value,
  unit,
  variant = 'rowValue',
  color = 'heading',
}: Props): ReactNode {
  return (
    <Row accessible aria-label={`${value} ${unit}`} align="baseline" gap="xs" isWrapping>
      <Text variant={variant} color={color} isCompact>
        {value}
      </Text>
      <Text variant="caption" color="secondary" isCompact>
        {unit}
      </Text>
    </Row>
  );
}

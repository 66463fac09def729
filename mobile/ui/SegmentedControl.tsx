import type { ReactNode } from 'react';
import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="label" color={isSelected ? 'link' : 'secondary'} isCentered isCompact>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 3,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  // The border keeps the selection visible in sunlight, where the two fills look the same.
  selectedSegment: {
    borderColor: colors.link,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));

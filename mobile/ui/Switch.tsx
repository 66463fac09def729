import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The system's switch is smaller than a 48 dp target and faint in sunlight. */
export function Switch({ label, isOn, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.link },
  thumb: { width: 24, height: 24, borderRadius: radii.capsule, backgroundColor: colors.card },
}));

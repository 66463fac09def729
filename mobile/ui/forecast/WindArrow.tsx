import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';

/** Points where the wind blows to: wind from the north (0°) points down. */
export function WindArrow({ directionDeg }: { directionDeg: number | null }): ReactNode {
  if (directionDeg === null) return null;
  return (
    <View style={{ transform: [{ rotate: `${directionDeg}deg` }] }}>
      <Icon glyph={ArrowDownIcon} size={14} color="heading" weight="bold" />
    </View>
  );
}

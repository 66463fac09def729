import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from '../theme';

/** Import a glyph from `phosphor-react-native/src/icons/<Name>`. The package root adds 5.6 MB. */
export type Glyph = PhosphorIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  weight?: IconWeight;
}

/** Icons are decorative: the text or control around one carries its label. */
export function Icon({
  glyph: GlyphComponent,
  size = 24,
  color = 'secondary',
  weight = 'regular',
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={colors[color]} weight={weight} />
    </View>
  );
}

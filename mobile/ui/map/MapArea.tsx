import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';

/** The area above a `MapPanel`, which holds a full-height map and the controls that float on it. */
export function MapArea({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().area}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.divider,
  },
}));

import { Image } from 'expo-image';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../state/queries/useIsOffline';
import { createThemedStyles } from '../../theme';
import { Icon } from '../Icon';

/** Fills its parent. The icon shows until the photo has loaded. */
export function PhotoTile({ uri }: { uri: string }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const isOffline = useIsOffline();
  // An image does not retry a failed download, so a reconnect remounts it.
  const attemptKey = hasFailed && !isOffline ? 'retry' : 'first';
  return (
    <View aria-hidden style={useStyles().tile}>
      <Icon glyph={ImagesIcon} size={32} weight="duotone" />
      <Image
        key={attemptKey}
        onError={() => setHasFailed(true)}
        source={uri}
        recyclingKey={uri}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.divider,
  },
}));

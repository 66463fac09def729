import { getNameInitial, type Author } from '@dinfa/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Text } from '../Text';

interface Props {
  user: Pick<Author, 'displayName' | 'avatarUrl'>;
  size?: 'small' | 'large';
}

/** The initial shows while the photo loads, and when there is none. */
export function Avatar({ user, size = 'small' }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, styles[size]]}>
      <Text variant={size === 'large' ? 'title' : 'bodyStrong'} color="link" isCompact>
        {getNameInitial(user.displayName)}
      </Text>
      {user.avatarUrl !== null && (
        <Image
          source={user.avatarUrl}
          recyclingKey={user.avatarUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.selected,
    overflow: 'hidden',
  },
  small: { width: 44, height: 44 },
  large: { width: 64, height: 64 },
}));

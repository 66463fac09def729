import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { createThemedStyles, radii } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Layout';

/** Outlines the cards that are loading. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }): ReactNode {
  const styles = useStyles();
  const messages = useMessages(commonMessages);
  return (
    <Column accessible role="progressbar" aria-label={messages.loading} gap="cardGap">
      {cardHeights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <View style={[styles.block, styles.titleBlock]} />
          <View style={[styles.block, styles.contentBlock]} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: radii.input, backgroundColor: colors.divider },
  titleBlock: { width: '40%', height: 16 },
  contentBlock: { flex: 1 },
}));

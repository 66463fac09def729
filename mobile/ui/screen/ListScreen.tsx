import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Column } from '../Layout';
import { ScreenFrame, useContentStyle, type ScreenFrameProps } from './Screen';
import { useRefreshControl } from './useRefreshControl';

/** By default FlashList keeps the old first item in view, which hides one that is added above it. */
const CONTENT_POSITION = { disabled: true };

interface Props<Item>
  extends Omit<FlashListProps<Item>, 'onRefresh'>, Omit<ScreenFrameProps, 'children'> {
  ref?: Ref<FlashListRef<Item>>;
  ListHeaderComponent?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

function CardGap(): ReactNode {
  return <View style={styles.cardGap} />;
}

/** A page with one virtualized column of cards. */
export function ListScreen<Item extends { id: string }>({
  header,
  footer,
  onRefresh,
  ListHeaderComponent,
  ...listProps
}: Props<Item>): ReactNode {
  return (
    <ScreenFrame header={header} footer={footer}>
      <FlashList
        contentContainerStyle={useContentStyle()}
        keyExtractor={(item) => item.id}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={
          <Column gap="cardGap">
            {ListHeaderComponent}
            {/* Adds a gap only below a header that has content. */}
            <View />
          </Column>
        }
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={CONTENT_POSITION}
        refreshControl={useRefreshControl(onRefresh)}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cardGap: { height: spacing.cardGap },
});

import type { Post } from '@dinfa/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import type { PagedList } from '../../state/queries/usePagedQuery';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { useDescribeError } from '../feedback/useDescribeError';
import { FieldError } from '../forms/FieldError';
import { Column } from '../Layout';
import { ListScreen } from '../screen/ListScreen';

type Content = Pick<Post, 'id' | 'status'>;

type Props<Item extends Content> = Omit<ComponentProps<typeof ListScreen<Item>>, 'data'> & {
  list: PagedList<Item>;
};

/** Loads the next page near the end of the list. The button repeats a load that failed. */
export function PagedListScreen<Item extends Content>({ list, ...props }: Props<Item>): ReactNode {
  const messages = useMessages(communityMessages);
  const describeError = useDescribeError();
  const { items, query, loadNextPage } = list;
  const listRef = useRef<FlashListRef<Item>>(null);

  // What the user has just written is the first item, which may be out of view.
  const newestPendingId = items[0]?.status === 'pending' ? items[0].id : null;
  useEffect(() => {
    if (newestPendingId) listRef.current?.scrollToOffset({ offset: 0, skipFirstItemOffset: false });
  }, [newestPendingId]);

  const nextPageControl = query.hasNextPage ? (
    <Column gap="sm" style={styles.nextPage}>
      {query.isFetchNextPageError && <FieldError message={describeError(query.error)} />}
      <Button
        label={messages.loadMore}
        variant="secondary"
        isBusy={query.isFetching}
        onPress={loadNextPage}
      />
    </Column>
  ) : null;
  return (
    <ListScreen
      ref={listRef}
      data={items}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={nextPageControl}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ nextPage: { paddingTop: spacing.cardGap } });

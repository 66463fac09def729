import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import { useFeed } from '../../state/community/useFeed';
import {
  createFeedFilter,
  useApproximatePoint,
  useFeedSettings,
} from '../../state/community/useFeedSettings';
import { EmptyFeed } from '../../ui/community/EmptyFeed';
import { FeedFilters } from '../../ui/community/FeedFilters';
import { openComposer } from '../../ui/community/navigation';
import { PagedListScreen } from '../../ui/community/PagedListScreen';
import { PostCard } from '../../ui/community/PostCard';
import { RejectedDrafts } from '../../ui/community/RejectedDrafts';
import { CacheNotice } from '../../ui/feedback/QueryStates';
import { AddButton } from '../../ui/screen/AddButton';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export default function CommunityScreen(): ReactNode {
  const { tabs } = useMessages(commonMessages);
  const messages = useMessages(communityMessages);
  const viewerPoint = useApproximatePoint();
  const filter = createFeedFilter(useFeedSettings().value, viewerPoint);
  const feed = useFeed(filter);
  return (
    <PagedListScreen
      header={
        <ScreenHeader title={tabs.community} isTab>
          <AddButton label={messages.newPost} onPress={openComposer} />
        </ScreenHeader>
      }
      list={feed}
      renderItem={({ item }) => <PostCard post={item} viewerPoint={viewerPoint} />}
      getItemType={(post) => post.photos.length}
      ListHeaderComponent={
        <>
          <FeedFilters />
          <CacheNotice query={feed.query} />
          <RejectedDrafts />
        </>
      }
      ListEmptyComponent={<EmptyFeed query={feed.query} />}
      onRefresh={filter ? feed.refreshList : undefined}
    />
  );
}

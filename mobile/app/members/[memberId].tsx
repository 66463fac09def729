import { useLocalSearchParams } from 'expo-router';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import type { ReactNode } from 'react';
import { communityMessages } from '../../i18n/community';
import { memberMessages } from '../../i18n/members';
import { useMessages } from '../../i18n/messages';
import { useUserId } from '../../state/accounts/useSession';
import { useFeed } from '../../state/community/useFeed';
import { useApproximatePoint } from '../../state/community/useFeedSettings';
import { useMember } from '../../state/community/useMembers';
import { MemberCard } from '../../ui/community/MemberCard';
import { PagedListScreen } from '../../ui/community/PagedListScreen';
import { PostCard } from '../../ui/community/PostCard';
import { UnavailableScreen } from '../../ui/community/UnavailableScreen';
import { CacheNotice, QueryFallback } from '../../ui/feedback/QueryStates';
import { StateMessage } from '../../ui/feedback/StateMessage';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export default function MemberScreen(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const messages = useMessages(memberMessages);
  const { noPosts } = useMessages(communityMessages);
  const isOwn = useUserId() === memberId;
  const viewerPoint = useApproximatePoint();
  const { member, isUnavailable, query } = useMember(memberId);
  const feed = useFeed({ authorId: memberId });

  const header = <ScreenHeader title={isOwn ? messages.myPosts : messages.member} />;
  if (isUnavailable)
    return <UnavailableScreen header={header} message={messages.memberUnavailable} />;

  const emptyState = feed.query.data ? (
    <StateMessage icon={ImagesIcon} title={noPosts} />
  ) : (
    <QueryFallback query={feed.query} skeletonHeights={[320]} />
  );
  return (
    <PagedListScreen
      header={header}
      list={feed}
      renderItem={({ item }) => <PostCard post={item} viewerPoint={viewerPoint} />}
      getItemType={(post) => post.photos.length}
      ListHeaderComponent={
        <>
          <CacheNotice query={feed.query} />
          {member ? (
            <MemberCard member={member} />
          ) : (
            <QueryFallback query={query} skeletonHeights={[200]} />
          )}
        </>
      }
      ListEmptyComponent={member && !member.isBlocked ? emptyState : null}
      onRefresh={() => Promise.all([query.refetch(), feed.refreshList()])}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { communityMessages } from '../../../i18n/community';
import { useMessages } from '../../../i18n/messages';
import { useComments } from '../../../state/community/useComments';
import { useApproximatePoint } from '../../../state/community/useFeedSettings';
import { usePost } from '../../../state/community/usePost';
import { CommentCard } from '../../../ui/community/CommentCard';
import { CommentForm } from '../../../ui/community/CommentForm';
import { PagedListScreen } from '../../../ui/community/PagedListScreen';
import { PostCard } from '../../../ui/community/PostCard';
import { UnavailableScreen } from '../../../ui/community/UnavailableScreen';
import { CacheNotice, QueryFallback } from '../../../ui/feedback/QueryStates';
import { Screen } from '../../../ui/screen/Screen';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';
import { Text } from '../../../ui/Text';

export default function PostScreen(): ReactNode {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const messages = useMessages(communityMessages);
  const viewerPoint = useApproximatePoint();
  const { post, isUnavailable, query } = usePost(postId);
  const comments = useComments(postId);

  const header = <ScreenHeader title={messages.post} />;
  if (isUnavailable)
    return <UnavailableScreen header={header} message={messages.postUnavailable} />;
  if (!post) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeletonHeights={[320, 96]} />
      </Screen>
    );
  }
  return (
    <PagedListScreen
      header={header}
      footer={post.status === 'published' && <CommentForm postId={postId} />}
      list={comments}
      renderItem={({ item }) => <CommentCard comment={item} />}
      ListHeaderComponent={
        <>
          <CacheNotice query={query} />
          <PostCard post={post} viewerPoint={viewerPoint} isDetail />
          <Text variant="subtitle" color="heading" role="heading">
            {messages.comments}
          </Text>
        </>
      }
      ListEmptyComponent={
        comments.query.data ? (
          <Text color="secondary">{messages.noComments}</Text>
        ) : (
          <QueryFallback query={comments.query} skeletonHeights={[96]} />
        )
      }
      onRefresh={() => Promise.all([query.refetch(), comments.refreshList()])}
    />
  );
}

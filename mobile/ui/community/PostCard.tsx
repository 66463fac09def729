import { truncateText, type LatLon } from '@dinfa/core';
import { memo, type ReactNode } from 'react';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import type { ListedPost } from '../../state/community/useFeed';
import { useDeletePost } from '../../state/community/usePost';
import { Card } from '../Card';
import { navigateBack } from '../screen/ScreenHeader';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ContentHeader } from './ContentHeader';
import { openPost } from './navigation';
import { PhotoGrid } from './PhotoGrid';
import { PostReactions } from './PostReactions';
import { PostTags } from './PostTags';
import { UploadStatus } from './UploadStatus';

const EXCERPT_BOUNDS = { maxClusterCount: 180, maxLineCount: 5 };

function PostExcerpt({ post }: { post: ListedPost }): ReactNode {
  const messages = useMessages(communityMessages);
  const excerpt = truncateText(post.text, EXCERPT_BOUNDS);
  return (
    <Touchable onPress={() => openPost(post.id)}>
      <Text>{excerpt}</Text>
      {excerpt !== post.text && (
        <Text variant="label" color="link">
          {messages.readMore}
        </Text>
      )}
    </Touchable>
  );
}

interface Props {
  post: ListedPost;
  /** The point from which the distance is shown. */
  viewerPoint: LatLon | null;
  /** True on the post's own screen, which shows the whole text. */
  isDetail?: boolean;
}

export const PostCard = memo(function PostCard({ post, viewerPoint, isDetail }: Props): ReactNode {
  const deletePost = useDeletePost();
  const deleteAndLeave = async (deletedPost: ListedPost): Promise<void> => {
    await deletePost(deletedPost);
    if (isDetail) navigateBack();
  };
  const text =
    isDetail || post.upload ? <Text selectable>{post.text}</Text> : <PostExcerpt post={post} />;
  return (
    <Card>
      <ContentHeader content={post} contentType="post" onDelete={deleteAndLeave} />
      {post.upload && <UploadStatus upload={post.upload} />}
      {post.text !== '' && text}
      {/* The server does not serve the photos of a hidden post. */}
      {post.photos.length > 0 && post.status !== 'hidden' && <PhotoGrid post={post} />}
      <PostTags post={post} viewerPoint={viewerPoint} />
      {post.status === 'published' && <PostReactions post={post} />}
    </Card>
  );
});

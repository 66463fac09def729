import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FeedPost, PostPhoto } from '../../api/community';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import { radii } from '../../theme';
import { Column, Row } from '../Layout';
import { PhotoTile } from '../photos/PhotoTile';
import { Touchable } from '../Touchable';

/** One to four thumbnails in a frame of fixed shape, so that loading does not move the list. */
export function PhotoGrid({ post }: { post: FeedPost }): ReactNode {
  const messages = useMessages(communityMessages);

  const renderPhoto = ({ thumbnailUrl }: PostPhoto, index: number): ReactNode => {
    if (post.status === 'pending') return <PhotoTile key={index} uri={thumbnailUrl} />;
    return (
      <Touchable
        key={index}
        aria-label={messages.photoPosition(index + 1, post.photos.length)}
        onPress={() => router.navigate(`/posts/${post.id}/photos?index=${index}`)}
        style={styles.cell}
      >
        <PhotoTile uri={thumbnailUrl} />
      </Touchable>
    );
  };

  const cells = post.photos.map(renderPhoto);
  const leftCount = Math.floor(cells.length / 2);
  const columns = [cells.slice(0, leftCount), cells.slice(leftCount)].filter(
    (column) => column.length > 0,
  );
  return (
    <Row gap="xs" align="stretch" style={styles.grid}>
      {columns.map((column, index) => (
        <Column key={index} gap="xs" isFlexible>
          {column}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { aspectRatio: 4 / 3, borderRadius: radii.cell, overflow: 'hidden' },
  cell: { flex: 1 },
});

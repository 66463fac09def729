import { useLocalSearchParams } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactNode } from 'react';
import { communityMessages } from '../../../i18n/community';
import { useMessages } from '../../../i18n/messages';
import { usePost } from '../../../state/community/usePost';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { ZoomablePhoto } from '../../../ui/photos/ZoomablePhoto';
import { DismissTo } from '../../../ui/screen/DismissTo';
import { ScreenFrame } from '../../../ui/screen/Screen';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';

export default function PhotosScreen(): ReactNode {
  const params = useLocalSearchParams<{ postId: string; index?: string }>();
  const messages = useMessages(communityMessages);
  const photos = usePost(params.postId).post?.photos ?? [];
  const [index, setIndex] = useState(Number(params.index ?? 0));
  const photo = photos[index];
  // The post's own screen has the states for a post that is loading or unavailable.
  if (!photo) return <DismissTo path={`/posts/${params.postId}`} />;

  const changePhoto = (step: number): void =>
    setIndex((index + step + photos.length) % photos.length);
  const title = messages.photoPosition(index + 1, photos.length);
  return (
    <ScreenFrame
      header={<ScreenHeader title={title} />}
      footer={
        photos.length > 1 && (
          <Row justify="center" gap="xl">
            <IconButton
              icon={CaretLeftIcon}
              label={messages.previousPhoto}
              onPress={() => changePhoto(-1)}
            />
            <IconButton
              icon={CaretRightIcon}
              label={messages.nextPhoto}
              onPress={() => changePhoto(1)}
            />
          </Row>
        )
      }
    >
      <ZoomablePhoto key={photo.url} photo={photo} label={title} onSwipe={changePhoto} />
    </ScreenFrame>
  );
}

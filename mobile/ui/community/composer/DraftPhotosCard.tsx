import { MAX_PHOTO_EDGE_PX, MAX_POST_PHOTO_COUNT } from '@dinfa/core';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { composerMessages } from '../../../i18n/composer';
import { useMessages } from '../../../i18n/messages';
import type { PostDraft } from '../../../state/community/usePostDraft';
import { useServices } from '../../../state/ServicesProvider';
import { radii, spacing } from '../../../theme';
import { Card, CardHeader } from '../../Card';
import { IconButton } from '../../IconButton';
import { Row } from '../../Layout';
import { PhotoSourceButtons } from '../../photos/PhotoSourceButtons';
import { PhotoTile } from '../../photos/PhotoTile';

interface Props {
  userId: string;
  draft: PostDraft;
  onBusyChange: (isBusy: boolean) => void;
}

export function DraftPhotosCard({ userId, draft, onBusyChange }: Props): ReactNode {
  const { photos } = useServices();
  const messages = useMessages(composerMessages);
  const { photoFileNames } = draft.value;
  const remainingCount = MAX_POST_PHOTO_COUNT - photoFileNames.length;
  const addPhotos = (fileNames: string[]): void =>
    draft.updateDraft({ photoFileNames: [...photoFileNames, ...fileNames] });
  return (
    <Card>
      <CardHeader icon={ImagesIcon} title={messages.photos(photoFileNames.length)} />
      {photoFileNames.length > 0 && (
        <Row gap="sm" justify="space-between" isWrapping>
          {photoFileNames.map((fileName, index) => (
            <View key={fileName} style={styles.photo}>
              <PhotoTile uri={photos.getPhotoUri(userId, fileName)} />
              <View style={styles.removeButton}>
                <IconButton
                  icon={XIcon}
                  label={messages.removePhoto(index + 1)}
                  onPress={() => draft.removePhoto(fileName)}
                />
              </View>
            </View>
          ))}
        </Row>
      )}
      {remainingCount > 0 && (
        <PhotoSourceButtons
          userId={userId}
          maxCount={remainingCount}
          maxEdgePx={MAX_PHOTO_EDGE_PX}
          onPicked={addPhotos}
          onBusyChange={onBusyChange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '48%', aspectRatio: 4 / 3, borderRadius: radii.cell, overflow: 'hidden' },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import type { PostUpload } from '../../state/community/useFeed';
import { useIsOffline } from '../../state/queries/useIsOffline';
import { useServices } from '../../state/ServicesProvider';
import { Button } from '../Button';
import { FieldError } from '../forms/FieldError';
import { Text } from '../Text';

export function UploadStatus({ upload }: { upload: PostUpload }): ReactNode {
  const { writeQueue } = useServices();
  const common = useMessages(commonMessages);
  const messages = useMessages(communityMessages);
  const isOffline = useIsOffline();

  if (upload.hasFailed && !isOffline) {
    return (
      <>
        <FieldError message={messages.uploadFailed} />
        <Button
          label={common.retry}
          variant="secondary"
          onPress={() => writeQueue.flushEntries()}
        />
      </>
    );
  }
  const photoCount = upload.photoFileNames.length;
  const progress =
    upload.uploadedPhotoCount < photoCount
      ? messages.sendingPhoto(upload.uploadedPhotoCount + 1, photoCount)
      : messages.sendingPost;
  return (
    <Text variant="label" color="secondary">
      {isOffline ? messages.waitingForSignal : progress}
    </Text>
  );
}

import type { User } from '@dinfa/core';
import { z } from 'zod';
import { useDraft } from '../drafts/useDraft';
import { useServices } from '../ServicesProvider';
import { useEnqueueWrite } from '../writes/useWrites';
import { createProfileWrite } from './profileWrites';

/** An absent field is unchanged. A null `avatarFileName` removes the avatar. */
const profileChangesSchema = z
  .object({ displayName: z.string(), avatarFileName: z.string().nullable() })
  .partial();
const NO_CHANGES: z.infer<typeof profileChangesSchema> = {};

interface ProfileDraft {
  displayName: string;
  avatarUrl: string | null;
  hasChanges: boolean;
  setDisplayName: (displayName: string) => void;
  setAvatar: (fileName: string | null) => void;
  discardChanges: () => void;
  saveProfile: () => Promise<void>;
}

export function useProfileDraft(user: User): ProfileDraft {
  const { photos } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const draft = useDraft('profile', profileChangesSchema, NO_CHANGES);
  const { displayName = user.displayName, avatarFileName } = draft.value;
  const draftAvatarUrl = avatarFileName ? photos.getPhotoUri(user.id, avatarFileName) : null;

  const deleteDraftAvatar = (): void => {
    if (avatarFileName) photos.deletePhotos(user.id, [avatarFileName]);
  };

  return {
    displayName,
    avatarUrl: avatarFileName === undefined ? user.avatarUrl : draftAvatarUrl,
    hasChanges: draft.isStored,
    setDisplayName: (name) => draft.updateDraft({ displayName: name }),
    setAvatar: (fileName) => {
      deleteDraftAvatar();
      draft.updateDraft({ avatarFileName: fileName });
    },
    discardChanges: () => {
      deleteDraftAvatar();
      draft.discardDraft();
    },
    saveProfile: async () => {
      await enqueueWrite(
        avatarFileName === null
          ? createProfileWrite({ displayName, avatarUrl: null })
          : createProfileWrite({ displayName }, avatarFileName),
      );
      draft.discardDraft();
    },
  };
}

import { z } from 'zod';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUserId } from '../accounts/useSession';
import { createDraftKey } from '../drafts/DraftStore';
import { useDraft, type Draft } from '../drafts/useDraft';
import { useServices } from '../ServicesProvider';
import { createQueuedPhoto } from '../writes/photoUploads';
import { useEnqueueWrite } from '../writes/useWrites';
import {
  createPostDraftName,
  NEW_DRAFT_ID,
  postDraftSchema,
  type PostDraftValue,
} from './postDrafts';
import { useApproximatePoint } from './useFeedSettings';

const EMPTY_DRAFT: PostDraftValue = {
  text: '',
  activity: 'other',
  photoFileNames: [],
  isLocationShared: true,
  locationLabel: '',
};

const rulesConsentSchema = z.object({ isAccepted: z.boolean() });
const NO_CONSENT = { isAccepted: false };

export interface PostDraft extends Draft<PostDraftValue> {
  areRulesAccepted: boolean;
  removePhoto: (fileName: string) => void;
  /** Also records that the user has accepted the community rules. */
  publishPost: () => Promise<void>;
}

export function usePostDraft(userId: string, draftId: string): PostDraft {
  const { createId, photos } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const point = useApproximatePoint();
  const consent = useDraft('community-rules', rulesConsentSchema, NO_CONSENT);
  const draft = useDraft(createPostDraftName(draftId), postDraftSchema, EMPTY_DRAFT);
  const { text, activity, photoFileNames, isLocationShared, locationLabel } = draft.value;

  return {
    ...draft,
    areRulesAccepted: consent.value.isAccepted,
    removePhoto: (fileName) => {
      draft.updateDraft({ photoFileNames: photoFileNames.filter((name) => name !== fileName) });
      photos.deletePhotos(userId, [fileName]);
    },
    discardDraft: () => {
      draft.discardDraft();
      photos.deletePhotos(userId, photoFileNames);
    },
    publishPost: async () => {
      await enqueueWrite({
        entity: 'post',
        operation: 'create',
        entityId: createId(),
        details: { text, activity, ...(isLocationShared && { ...point, locationLabel }) },
        photos: photoFileNames.map(createQueuedPhoto),
      });
      consent.updateDraft({ isAccepted: true });
      draft.discardDraft();
    },
  };
}

/** Returns the ids of the drafts that rejected posts were turned back into. */
export function useRejectedDraftIds(): string[] {
  const keyPrefix = createDraftKey(useUserId(), createPostDraftName(''));
  const listDraftIds = (values: Record<string, unknown>): string[] =>
    Object.keys(values)
      .filter((key) => key.startsWith(keyPrefix) && values[key] !== undefined)
      .map((key) => key.slice(keyPrefix.length))
      .filter((draftId) => draftId !== NEW_DRAFT_ID);
  return useStore(useServices().drafts.store, useShallow(listDraftIds));
}

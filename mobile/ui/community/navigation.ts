import { router } from 'expo-router';
import { NEW_DRAFT_ID } from '../../state/community/postDrafts';

export function openComposer(draftId = NEW_DRAFT_ID): void {
  router.navigate(`/compose/${draftId}`);
}

export function openPost(postId: string): void {
  router.navigate(`/posts/${postId}`);
}

export function openMember(memberId: string): void {
  router.navigate(`/members/${memberId}`);
}

export function returnToFeed(): void {
  router.dismissTo('/community');
}

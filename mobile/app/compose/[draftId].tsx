import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { communityMessages } from '../../i18n/community';
import { composerMessages } from '../../i18n/composer';
import { useMessages } from '../../i18n/messages';
import { useUserId } from '../../state/accounts/useSession';
import { SignInPrompt } from '../../ui/accounts/SignInPrompt';
import { PostComposer } from '../../ui/community/composer/PostComposer';
import { Screen } from '../../ui/screen/Screen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export default function ComposerScreen(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const { newPost } = useMessages(communityMessages);
  const messages = useMessages(composerMessages);
  const userId = useUserId();
  if (userId) return <PostComposer userId={userId} draftId={draftId} />;
  return (
    <Screen header={<ScreenHeader title={newPost} />}>
      <SignInPrompt title={messages.signInTitle} message={messages.signInMessage} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { accountMessages } from '../../i18n/accounts';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { useUserId } from '../../state/accounts/useSession';
import { AccountActionsCard } from '../../ui/accounts/AccountActionsCard';
import { PreferencesCard } from '../../ui/accounts/PreferencesCard';
import { ProfileCard } from '../../ui/accounts/ProfileCard';
import { SignInPrompt } from '../../ui/accounts/SignInPrompt';
import { CommunityLinksCard } from '../../ui/community/CommunityLinksCard';
import { Screen } from '../../ui/screen/Screen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { StoreLinkCard } from '../../ui/store/StoreLinkCard';

export default function ProfileScreen(): ReactNode {
  const { tabs } = useMessages(commonMessages);
  const messages = useMessages(accountMessages);
  const userId = useUserId();
  const isSignedIn = userId !== null;
  return (
    <Screen header={<ScreenHeader title={tabs.profile} isTab />}>
      {isSignedIn ? (
        <ProfileCard />
      ) : (
        <SignInPrompt title={messages.guestTitle} message={messages.signInReason} />
      )}
      {isSignedIn && <CommunityLinksCard userId={userId} />}
      <PreferencesCard />
      <StoreLinkCard />
      {isSignedIn && <AccountActionsCard />}
    </Screen>
  );
}

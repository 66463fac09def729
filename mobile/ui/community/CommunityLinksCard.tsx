import { router } from 'expo-router';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { memberMessages } from '../../i18n/members';
import { useMessages } from '../../i18n/messages';
import { moderationMessages } from '../../i18n/moderation';
import { Card, Divider } from '../Card';
import { SettingsRow } from '../SettingsRow';
import { openMember } from './navigation';

export function CommunityLinksCard({ userId }: { userId: string }): ReactNode {
  const messages = useMessages(memberMessages);
  const { rulesTitle } = useMessages(moderationMessages);
  return (
    <Card isUnpadded>
      <SettingsRow icon={ImagesIcon} label={messages.myPosts} onPress={() => openMember(userId)} />
      <Divider />
      <SettingsRow
        icon={ProhibitIcon}
        label={messages.blockedMembers}
        onPress={() => router.push('/members/blocked')}
      />
      <Divider />
      <SettingsRow
        icon={UsersThreeIcon}
        label={rulesTitle}
        onPress={() => router.push('/sheets/community-rules')}
      />
    </Card>
  );
}

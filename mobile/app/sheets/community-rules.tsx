import { useLocalSearchParams } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useMessages } from '../../i18n/messages';
import { moderationMessages } from '../../i18n/moderation';
import { useUserId } from '../../state/accounts/useSession';
import { usePostDraft } from '../../state/community/usePostDraft';
import { Button } from '../../ui/Button';
import { CardSection } from '../../ui/Card';
import { returnToFeed } from '../../ui/community/navigation';
import { useAction } from '../../ui/feedback/useAction';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Sheet } from '../../ui/screen/Sheet';
import { Text } from '../../ui/Text';

function AcceptButton({ userId, draftId }: { userId: string; draftId: string }): ReactNode {
  const messages = useMessages(moderationMessages);
  const { publishPost } = usePostDraft(userId, draftId);
  const publish = useAction(() => publishPost().then(returnToFeed));
  return (
    <CardSection>
      <Button
        label={messages.acceptRules}
        isBusy={publish.isRunning}
        onPress={publish.startAction}
      />
    </CardSection>
  );
}

/** With a `draftId`, accepting the rules publishes that draft. */
export default function CommunityRulesSheet(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const messages = useMessages(moderationMessages);
  const userId = useUserId();
  return (
    <Sheet title={messages.rulesTitle}>
      <ScrollView>
        <CardSection>
          {messages.rules.map((rule) => (
            <Row key={rule} gap="md">
              <Icon glyph={CheckIcon} size={20} color="link" weight="bold" />
              <Text color="heading">{rule}</Text>
            </Row>
          ))}
          <Text variant="caption" color="secondary">
            {messages.rulesConsequence}
          </Text>
        </CardSection>
      </ScrollView>
      {userId !== null && draftId !== undefined && (
        <AcceptButton userId={userId} draftId={draftId} />
      )}
    </Sheet>
  );
}

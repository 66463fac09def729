import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import { Button } from '../Button';
import { StateMessage } from '../feedback/StateMessage';
import { Screen } from '../screen/Screen';
import { returnToFeed } from './navigation';

interface Props {
  header: ReactNode;
  message: string;
}

/** Replaces the screen of a post or member that is deleted, hidden or blocked. */
export function UnavailableScreen({ header, message }: Props): ReactNode {
  const messages = useMessages(communityMessages);
  return (
    <Screen header={header}>
      <StateMessage icon={ProhibitIcon} title={message}>
        <Button label={messages.backToFeed} onPress={returnToFeed} />
      </StateMessage>
    </Screen>
  );
}

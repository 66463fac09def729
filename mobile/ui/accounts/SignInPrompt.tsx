import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import type { ReactNode } from 'react';
import { accountMessages } from '../../i18n/accounts';
import { useMessages } from '../../i18n/messages';
import { useOpenSignIn } from '../../state/accounts/useSignIn';
import { Button } from '../Button';
import { StateMessage } from '../feedback/StateMessage';
import type { Glyph } from '../Icon';

interface Props {
  icon?: Glyph;
  title: string;
  message: string;
}

/** Stands in for content that needs an account. Sign-in returns to the same screen. */
export function SignInPrompt({ icon = UserCircleIcon, title, message }: Props): ReactNode {
  const messages = useMessages(accountMessages);
  const openSignIn = useOpenSignIn();
  return (
    <StateMessage icon={icon} title={title} message={message}>
      <Button label={messages.signIn} onPress={openSignIn} />
    </StateMessage>
  );
}

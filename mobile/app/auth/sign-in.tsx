import { useState, type ReactNode } from 'react';
import { accountMessages } from '../../i18n/accounts';
import { useMessages } from '../../i18n/messages';
import { useAwaitedEmail } from '../../state/accounts/useSignIn';
import { EmailForm } from '../../ui/accounts/EmailForm';
import { LinkForm } from '../../ui/accounts/LinkForm';
import { Screen } from '../../ui/screen/Screen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export default function SignInScreen(): ReactNode {
  const messages = useMessages(accountMessages);
  const awaitedEmail = useAwaitedEmail();
  const [isChangingEmail, setIsChangingEmail] = useState(false);
  return (
    <Screen header={<ScreenHeader title={messages.signIn} />}>
      {awaitedEmail && !isChangingEmail ? (
        <LinkForm email={awaitedEmail} onChangeEmail={() => setIsChangingEmail(true)} />
      ) : (
        <EmailForm onSent={() => setIsChangingEmail(false)} />
      )}
    </Screen>
  );
}

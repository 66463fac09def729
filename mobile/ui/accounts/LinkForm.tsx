import { findSignInCode } from '@dinfa/core';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useState, type ReactNode } from 'react';
import { accountMessages } from '../../i18n/accounts';
import { useMessages } from '../../i18n/messages';
import { useCompleteSignIn, useRequestSignIn } from '../../state/accounts/useSignIn';
import { Button } from '../Button';
import { Card, CardHeader } from '../Card';
import { showToast } from '../feedback/toast';
import { useAction } from '../feedback/useAction';
import { useDescribeError } from '../feedback/useDescribeError';
import { TextField } from '../forms/TextField';
import { Text } from '../Text';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

/** Waits for the mailed link, and takes it pasted where the mail app cannot open Dinfa. */
export function LinkForm({ email, onChangeEmail }: Props): ReactNode {
  const messages = useMessages(accountMessages);
  const describeError = useDescribeError();
  const request = useRequestSignIn();
  const completion = useCompleteSignIn();
  const [pastedText, setPastedText] = useState('');
  const [error, setError] = useState<string>();

  const resend = useAction(async () => {
    await request.mutateAsync(email);
    showToast(messages.linkSentAgain);
  });
  const submitLink = (): void => {
    const code = findSignInCode(pastedText);
    setError(code ? undefined : messages.pastedLinkError);
    if (code) completion.mutate(code, { onError: (cause) => setError(describeError(cause)) });
  };

  return (
    <>
      <Card>
        <CardHeader icon={EnvelopeSimpleIcon} title={messages.checkMail} />
        <Text>{messages.linkSent(email)}</Text>
        <TextField
          label={messages.pasteLink}
          error={error}
          value={pastedText}
          onChangeText={setPastedText}
          onSubmitEditing={submitLink}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button label={messages.useLink} isBusy={completion.isPending} onPress={submitLink} />
      </Card>
      <Button
        label={messages.sendAgain}
        variant="secondary"
        isBusy={resend.isRunning}
        onPress={resend.startAction}
      />
      <Button label={messages.changeEmail} variant="plain" onPress={onChangeEmail} />
    </>
  );
}

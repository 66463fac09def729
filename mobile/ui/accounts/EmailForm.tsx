import { signInRequestSchema } from '@dinfa/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { accountMessages } from '../../i18n/accounts';
import { useMessages } from '../../i18n/messages';
import { useRequestSignIn } from '../../state/accounts/useSignIn';
import { Button } from '../Button';
import { Card } from '../Card';
import { useDescribeError } from '../feedback/useDescribeError';
import { FieldError } from '../forms/FieldError';
import { FormField } from '../forms/FormField';
import { Text } from '../Text';

const resolver = standardSchemaResolver(signInRequestSchema.pick({ email: true }));

export function EmailForm({ onSent }: { onSent: () => void }): ReactNode {
  const messages = useMessages(accountMessages);
  const describeError = useDescribeError();
  const request = useRequestSignIn();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
  const submitForm = handleSubmit(({ email }) => request.mutate(email, { onSuccess: onSent }));
  return (
    <Card>
      <FormField
        control={control}
        name="email"
        label={messages.email}
        invalidMessage={messages.emailError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FieldError message={request.error && describeError(request.error)} />
      <Button label={messages.sendLink} isBusy={request.isPending} onPress={submitForm} />
      <Text variant="caption" color="secondary">
        {messages.signInMethod}
      </Text>
    </Card>
  );
}

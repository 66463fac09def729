import { userUpdateSchema, type UserUpdate } from '@dinfa/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { accountMessages } from '../i18n/accounts';
import { commonMessages } from '../i18n/common';
import { useMessages } from '../i18n/messages';
import { createProfileWrite } from '../state/accounts/profileWrites';
import { useUser } from '../state/accounts/useUser';
import { useEnqueueWrite } from '../state/writes/useWrites';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useAction } from '../ui/feedback/useAction';
import { FormField } from '../ui/forms/FormField';
import { Screen } from '../ui/screen/Screen';
import { navigateBack, ScreenHeader } from '../ui/screen/ScreenHeader';

export default function EditProfileScreen(): ReactNode {
  const common = useMessages(commonMessages);
  const messages = useMessages(accountMessages);
  const enqueueWrite = useEnqueueWrite();
  const { user } = useUser();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(userUpdateSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const save = useAction(async (update: UserUpdate) => {
    await enqueueWrite(createProfileWrite(update));
    navigateBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={messages.editProfile} />}
      footer={
        <Button
          label={common.save}
          isBusy={save.isRunning}
          onPress={handleSubmit(save.startAction)}
        />
      }
    >
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={messages.displayName}
          invalidMessage={messages.displayNameError}
        />
      </Card>
    </Screen>
  );
}

import { MAX_AVATAR_EDGE_PX, userUpdateSchema, type User } from '@dinfa/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { accountMessages } from '../../i18n/accounts';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { useProfileDraft } from '../../state/accounts/useProfileDraft';
import { Button } from '../Button';
import { Card } from '../Card';
import { useAction } from '../feedback/useAction';
import { FormField } from '../forms/FormField';
import { Row } from '../Layout';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';
import { Screen } from '../screen/Screen';
import { navigateBack, ScreenHeader } from '../screen/ScreenHeader';
import { Text } from '../Text';
import { Avatar } from './Avatar';

export function ProfileForm({ user }: { user: User }): ReactNode {
  const common = useMessages(commonMessages);
  const messages = useMessages(accountMessages);
  const draft = useProfileDraft(user);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(userUpdateSchema),
    defaultValues: { displayName: draft.displayName },
  });
  const save = useAction(() => draft.saveProfile().then(navigateBack));
  const discardChanges = (): void => {
    draft.discardChanges();
    navigateBack();
  };

  return (
    <Screen
      header={<ScreenHeader title={messages.editProfile} />}
      footer={
        <Button
          label={common.save}
          isBusy={save.isRunning}
          isDisabled={isPickingPhoto}
          onPress={handleSubmit(() => save.startAction())}
        />
      }
    >
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={messages.displayName}
          invalidMessage={messages.displayNameError}
          onChangeText={draft.setDisplayName}
        />
      </Card>
      <Card>
        <Row gap="md">
          <Avatar user={draft} size="large" />
          <Text color="secondary">{messages.avatarHint}</Text>
        </Row>
        <PhotoSourceButtons
          userId={user.id}
          onBusyChange={setIsPickingPhoto}
          maxCount={1}
          maxEdgePx={MAX_AVATAR_EDGE_PX}
          onPicked={([fileName]) => fileName && draft.setAvatar(fileName)}
        />
        {draft.avatarUrl !== null && (
          <Button
            label={messages.removeAvatar}
            variant="danger"
            onPress={() => draft.setAvatar(null)}
          />
        )}
      </Card>
      {draft.hasChanges && (
        <Button label={messages.discardChanges} variant="plain" onPress={discardChanges} />
      )}
    </Screen>
  );
}

import {
  hasPostContent,
  MAX_LOCATION_LABEL_LENGTH,
  postActivitySchema,
  postDetailsSchema,
} from '@dinfa/core';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { PlantIcon } from 'phosphor-react-native/src/icons/Plant';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { commonMessages } from '../../../i18n/common';
import { communityMessages } from '../../../i18n/community';
import { composerMessages } from '../../../i18n/composer';
import { useMessages } from '../../../i18n/messages';
import { usePostDraft } from '../../../state/community/usePostDraft';
import { Button } from '../../Button';
import { Card, CardHeader } from '../../Card';
import { useAction } from '../../feedback/useAction';
import { FieldError } from '../../forms/FieldError';
import { FormField } from '../../forms/FormField';
import { IconButton } from '../../IconButton';
import { Row } from '../../Layout';
import { Screen } from '../../screen/Screen';
import { navigateBack, ScreenHeader } from '../../screen/ScreenHeader';
import { ACTIVITY_ICONS } from '../activityIcons';
import { Chip } from '../Chip';
import { returnToFeed } from '../navigation';
import { DraftLocationCard } from './DraftLocationCard';
import { DraftPhotosCard } from './DraftPhotosCard';

const textFieldsSchema = postDetailsSchema.pick({ text: true, locationLabel: true });

export function PostComposer({ userId, draftId }: { userId: string; draftId: string }): ReactNode {
  const { newPost, activities } = useMessages(communityMessages);
  const messages = useMessages(composerMessages);
  const draft = usePostDraft(userId, draftId);
  const { value: post, updateDraft } = draft;
  const [isPickingPhotos, setIsPickingPhotos] = useState(false);
  const [isRefusedAsEmpty, setIsRefusedAsEmpty] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(textFieldsSchema),
    defaultValues: { text: post.text, locationLabel: post.locationLabel },
  });
  const hasContent = hasPostContent(post.text, post.photoFileNames.length);

  const publish = useAction(() => draft.publishPost().then(returnToFeed));
  const discard = useAction(
    () => {
      draft.discardDraft();
      navigateBack();
    },
    {
      title: messages.discardTitle,
      message: messages.discardMessage,
      confirmLabel: useMessages(commonMessages).discard,
    },
  );
  const submitForm = handleSubmit(() => {
    setIsRefusedAsEmpty(!hasContent);
    if (!hasContent) return;
    Keyboard.dismiss();
    if (draft.areRulesAccepted) publish.startAction();
    else router.navigate({ pathname: '/sheets/community-rules', params: { draftId } });
  });

  return (
    <Screen
      header={
        <ScreenHeader title={newPost}>
          {draft.isStored && (
            <IconButton
              icon={TrashIcon}
              label={messages.discardDraft}
              onPress={discard.startAction}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          {isRefusedAsEmpty && !hasContent && <FieldError message={messages.emptyPostError} />}
          <Button
            label={messages.publish}
            isBusy={publish.isRunning}
            isDisabled={isPickingPhotos}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card>
        <FormField
          control={control}
          name="text"
          label={messages.text}
          hint={messages.textLength(post.text.length)}
          invalidMessage={messages.textError(post.text.length)}
          onChangeText={(text) => updateDraft({ text })}
          multiline
        />
      </Card>
      <DraftPhotosCard userId={userId} draft={draft} onBusyChange={setIsPickingPhotos} />
      <Card>
        <CardHeader icon={PlantIcon} title={messages.activity} />
        <Row role="radiogroup" aria-label={messages.activity} gap="sm" isWrapping>
          {postActivitySchema.options.map((activity) => (
            <Chip
              key={activity}
              role="radio"
              icon={ACTIVITY_ICONS[activity]}
              label={activities[activity]}
              isSelected={activity === post.activity}
              onPress={() => updateDraft({ activity })}
            />
          ))}
        </Row>
      </Card>
      <DraftLocationCard draft={draft}>
        <FormField
          control={control}
          name="locationLabel"
          label={messages.locationLabel}
          placeholder={messages.locationLabelExample}
          invalidMessage={messages.locationLabelError}
          maxLength={MAX_LOCATION_LABEL_LENGTH}
          onChangeText={(locationLabel) => updateDraft({ locationLabel })}
        />
      </DraftLocationCard>
    </Screen>
  );
}

import { commentTextSchema } from '@dinfa/core';
import { PaperPlaneRightIcon } from 'phosphor-react-native/src/icons/PaperPlaneRight';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { communityMessages } from '../../i18n/community';
import { useMessages } from '../../i18n/messages';
import { useUserId } from '../../state/accounts/useSession';
import { useOpenSignIn } from '../../state/accounts/useSignIn';
import { useCommentDraft } from '../../state/community/useComments';
import { Button } from '../Button';
import { useAction } from '../feedback/useAction';
import { TextField } from '../forms/TextField';
import { IconButton } from '../IconButton';

export function CommentForm({ postId }: { postId: string }): ReactNode {
  const messages = useMessages(communityMessages);
  const isSignedIn = useUserId() !== null;
  const openSignIn = useOpenSignIn();
  const { text, setText, sendComment } = useCommentDraft(postId);
  const [isRefused, setIsRefused] = useState(false);
  const isValid = commentTextSchema.safeParse(text).success;
  const send = useAction(async () => {
    setIsRefused(!isValid);
    if (!isValid) return;
    await sendComment();
    Keyboard.dismiss();
  });

  if (!isSignedIn) return <Button label={messages.signInToComment} onPress={openSignIn} />;
  return (
    <TextField
      label={messages.writeComment}
      value={text}
      error={isRefused && !isValid ? messages.commentError : undefined}
      returnKeyType="send"
      onChangeText={setText}
      onSubmitEditing={() => send.startAction()}
      accessory={
        <IconButton
          icon={PaperPlaneRightIcon}
          color="link"
          label={messages.sendComment}
          isBusy={send.isRunning}
          onPress={send.startAction}
        />
      }
    />
  );
}

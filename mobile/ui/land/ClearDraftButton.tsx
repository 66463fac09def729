import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser';
import type { ReactNode } from 'react';
import { landMessages } from '../../i18n/land';
import { useMessages } from '../../i18n/messages';
import type { Draft } from '../../state/drafts/useDraft';
import { useAction } from '../feedback/useAction';
import { IconButton } from '../IconButton';

interface Props {
  draft: Pick<Draft<object>, 'isStored' | 'discardDraft'>;
}

export function ClearDraftButton({ draft }: Props): ReactNode {
  const messages = useMessages(landMessages);
  const clear = useAction(draft.discardDraft, {
    title: messages.clearTitle,
    message: messages.clearMessage,
    confirmLabel: messages.clear,
  });
  if (!draft.isStored) return null;
  return <IconButton icon={EraserIcon} label={messages.clear} onPress={clear.startAction} />;
}

import { router, useLocalSearchParams } from 'expo-router';
import { EraserIcon } from 'phosphor-react-native/src/icons/Eraser';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { commonMessages } from '../../../i18n/common';
import { useMessages } from '../../../i18n/messages';
import { plotMessages } from '../../../i18n/plots';
import { usePlotDraft } from '../../../state/plots/usePlotDraft';
import { useAction } from '../../../ui/feedback/useAction';
import { IconButton } from '../../../ui/IconButton';
import { PlotShapeEditor } from '../../../ui/plots/PlotShapeEditor';
import { DismissTo } from '../../../ui/screen/DismissTo';
import { ScreenFrame } from '../../../ui/screen/Screen';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';

export default function PlotShapeScreen(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const common = useMessages(commonMessages);
  const messages = useMessages(plotMessages);
  const draft = usePlotDraft(draftId);
  const title = draft.plot?.name ?? messages.newPlot;

  const discardAction = useAction(draft.discardDraft, {
    title: messages.discardTitle,
    message: messages.discardMessage,
    confirmLabel: common.discard,
  });
  const deleteAction = useAction(draft.deletePlot, {
    title: messages.deleteTitle(title),
    message: messages.deleteMessage,
    confirmLabel: common.delete,
  });

  if (draft.isPlotMissing) return <DismissTo path="/plots" />;

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={title}>
          {draft.isStored && (
            <IconButton
              icon={EraserIcon}
              label={messages.discardChanges}
              onPress={discardAction.startAction}
            />
          )}
          {draft.plot && (
            <IconButton
              icon={TrashIcon}
              color="error"
              label={messages.deletePlot}
              onPress={deleteAction.startAction}
            />
          )}
        </ScreenHeader>
      }
    >
      <PlotShapeEditor draft={draft} onContinue={() => router.push(`/plots/${draftId}/details`)} />
    </ScreenFrame>
  );
}

import { removeRepeatedPoints, type Boundary } from '@dinfa/core';
import { router } from 'expo-router';
import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useMemo, type ReactNode } from 'react';
import { landMessages } from '../../i18n/land';
import { useMessages } from '../../i18n/messages';
import { surveyMessages } from '../../i18n/survey';
import { useSurveyDraft } from '../../state/land/toolDrafts';
import { useServices } from '../../state/ServicesProvider';
import { Button } from '../../ui/Button';
import { StateMessage } from '../../ui/feedback/StateMessage';
import { useAction } from '../../ui/feedback/useAction';
import { BoundaryCard } from '../../ui/land/survey/BoundaryCard';
import { useBoundaryImport } from '../../ui/land/survey/useBoundaryImport';
import { ListScreen } from '../../ui/screen/ListScreen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export default function ImportScreen(): ReactNode {
  const { createId } = useServices();
  const { replaceConfirmation } = useMessages(landMessages);
  const messages = useMessages(surveyMessages);
  const draft = useSurveyDraft();

  const applyBoundary = useAction(
    ({ name, points, holeCount }: Boundary) => {
      draft.updateDraft({
        name: name ?? '',
        points: removeRepeatedPoints(points),
        holeCount,
        importId: createId(),
      });
      router.dismissTo('/land/survey');
    },
    draft.value.points.length > 0 ? replaceConfirmation : undefined,
  );
  const { pickFile, choices, errorMessage } = useBoundaryImport(applyBoundary.startAction);
  const items = useMemo(
    () => choices.map((boundary, index) => ({ ...boundary, id: String(index) })),
    [choices],
  );

  return (
    <ListScreen
      header={
        <ScreenHeader title={items.length > 1 ? messages.chooseBoundary : messages.importFile} />
      }
      footer={
        <Button
          variant={items.length > 0 ? 'secondary' : 'primary'}
          label={messages.chooseFile}
          isBusy={pickFile.isRunning}
          onPress={pickFile.startAction}
        />
      }
      data={items}
      renderItem={({ item, index }) => (
        <BoundaryCard
          boundary={item}
          index={index}
          onPress={() => applyBoundary.startAction(item)}
        />
      )}
      ListEmptyComponent={
        errorMessage ? (
          <StateMessage
            icon={WarningCircleIcon}
            title={messages.importFailed}
            message={errorMessage}
          />
        ) : (
          <StateMessage
            icon={FolderOpenIcon}
            title={messages.importTitle}
            message={messages.importHint}
          />
        )
      }
    />
  );
}

import type { Measurement } from '@dinfa/core';
import { router, useLocalSearchParams } from 'expo-router';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { commonMessages } from '../../../i18n/common';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { useDeleteMeasurement, useMeasurements } from '../../../state/land/useMeasurements';
import { useCopyToDraft, useToolResult } from '../../../state/land/useToolResult';
import { Button } from '../../../ui/Button';
import { useAction } from '../../../ui/feedback/useAction';
import { IconButton } from '../../../ui/IconButton';
import { MeasurementReport } from '../../../ui/land/measurements/MeasurementReport';
import { MissingMeasurementPage } from '../../../ui/land/measurements/MissingMeasurementPage';
import { TOOL_PATHS } from '../../../ui/land/ToolsCard';
import { Screen } from '../../../ui/screen/Screen';
import { navigateBack, ScreenHeader } from '../../../ui/screen/ScreenHeader';

function SavedMeasurementPage({ measurement }: { measurement: Measurement }): ReactNode {
  const { id, name, tool } = measurement;
  const common = useMessages(commonMessages);
  const messages = useMessages(landMessages);
  const deleteMeasurement = useDeleteMeasurement();
  const copyToDraft = useCopyToDraft();
  const { draft } = useToolResult(tool);
  const title = name || messages.tools[tool];

  const deleteAction = useAction(() => deleteMeasurement(id).then(navigateBack), {
    title: messages.deleteTitle(title),
    message: messages.deleteMessage,
    confirmLabel: common.delete,
  });
  const editAction = useAction(
    () => {
      copyToDraft(measurement);
      router.replace(TOOL_PATHS[tool]);
    },
    draft.isStored ? messages.replaceConfirmation : undefined,
  );

  return (
    <Screen
      header={
        <ScreenHeader title={title}>
          <IconButton
            icon={TrashIcon}
            color="error"
            label={messages.deleteMeasurement}
            onPress={deleteAction.startAction}
          />
        </ScreenHeader>
      }
      footer={<Button label={messages.editCopy} onPress={editAction.startAction} />}
    >
      <MeasurementReport measurement={measurement} />
    </Screen>
  );
}

export default function MeasurementScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { measurements, query } = useMeasurements();
  const measurement = measurements.find((item) => item.id === id);
  if (!measurement) return <MissingMeasurementPage isLoading={query.isLoading} />;
  return <SavedMeasurementPage measurement={measurement} />;
}

import { router } from 'expo-router';
import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import type { ReactNode } from 'react';
import { landMessages } from '../../i18n/land';
import { useMessages } from '../../i18n/messages';
import { surveyMessages } from '../../i18n/survey';
import { useSurveyDraft } from '../../state/land/toolDrafts';
import { useKeepAwake } from '../../state/land/useKeepAwake';
import { IconButton } from '../../ui/IconButton';
import { ClearDraftButton } from '../../ui/land/ClearDraftButton';
import { SurveyEditor } from '../../ui/land/survey/SurveyEditor';
import { ScreenFrame } from '../../ui/screen/Screen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export default function SurveyScreen(): ReactNode {
  const { tools } = useMessages(landMessages);
  const messages = useMessages(surveyMessages);
  const draft = useSurveyDraft();
  useKeepAwake();
  return (
    <ScreenFrame
      header={
        <ScreenHeader title={tools.survey}>
          <ClearDraftButton draft={draft} />
          <IconButton
            icon={FolderOpenIcon}
            label={messages.importFile}
            onPress={() => router.push('/land/import')}
          />
        </ScreenHeader>
      }
    >
      {/* An import is a new survey, with its own camera position and undo history. */}
      <SurveyEditor key={draft.value.importId} draft={draft} />
    </ScreenFrame>
  );
}

import type { ReactNode } from 'react';
import { landMessages } from '../../i18n/land';
import { useMessages } from '../../i18n/messages';
import { useRadiusDraft } from '../../state/land/toolDrafts';
import { ClearDraftButton } from '../../ui/land/ClearDraftButton';
import { RadiusEditor } from '../../ui/land/RadiusEditor';
import { ScreenFrame } from '../../ui/screen/Screen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export default function RadiusScreen(): ReactNode {
  const { tools } = useMessages(landMessages);
  const draft = useRadiusDraft();
  return (
    <ScreenFrame
      header={
        <ScreenHeader title={tools.radius}>
          <ClearDraftButton draft={draft} />
        </ScreenHeader>
      }
    >
      <RadiusEditor draft={draft} />
    </ScreenFrame>
  );
}

import type { ReactNode } from 'react';
import { useSoilToolDraft } from '../../state/land/toolDrafts';
import { FillPage } from '../../ui/land/soil/FillPage';
import { PondPage } from '../../ui/land/soil/PondPage';

export default function SoilScreen(): ReactNode {
  return useSoilToolDraft().value.tool === 'pond' ? <PondPage /> : <FillPage />;
}

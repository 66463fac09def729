import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import type { ReactNode } from 'react';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { useMeasurements } from '../../../state/land/useMeasurements';
import { SignInPrompt } from '../../accounts/SignInPrompt';
import { QueryFallback } from '../../feedback/QueryStates';
import { StateMessage } from '../../feedback/StateMessage';

const SKELETON_HEIGHTS = [100];

export function MeasurementsEmptyState(): ReactNode {
  const messages = useMessages(landMessages);
  const { query } = useMeasurements();
  if (!query.isEnabled) {
    return (
      <SignInPrompt icon={RulerIcon} title={messages.guestTitle} message={messages.guestHint} />
    );
  }
  if (!query.data) return <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />;
  return <StateMessage icon={RulerIcon} title={messages.empty} message={messages.emptyHint} />;
}

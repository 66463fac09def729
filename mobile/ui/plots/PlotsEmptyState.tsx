import { router } from 'expo-router';
import { FarmIcon } from 'phosphor-react-native/src/icons/Farm';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { plotMessages } from '../../i18n/plots';
import { usePlots } from '../../state/plots/usePlots';
import { Button } from '../Button';
import { QueryFallback } from '../feedback/QueryStates';
import { StateMessage } from '../feedback/StateMessage';

export function openNewPlot(): void {
  router.push('/plots/new');
}

/** Explains an empty list of plots: it is loading, it failed to load, or there are none. */
export function PlotsEmptyState(): ReactNode {
  const messages = useMessages(plotMessages);
  const { query } = usePlots();
  if (query.isEnabled && !query.data)
    return <QueryFallback query={query} skeletonHeights={[200]} />;
  return (
    <StateMessage icon={FarmIcon} title={messages.empty} message={messages.emptyHint}>
      <Button label={messages.addPlot} icon={PlusIcon} onPress={openNewPlot} />
    </StateMessage>
  );
}

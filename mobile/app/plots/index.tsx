import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { plotMessages } from '../../i18n/plots';
import { usePlots } from '../../state/plots/usePlots';
import { CacheNotice } from '../../ui/feedback/QueryStates';
import { PlotCard } from '../../ui/plots/PlotCard';
import { openNewPlot, PlotsEmptyState } from '../../ui/plots/PlotsEmptyState';
import { AddButton } from '../../ui/screen/AddButton';
import { ListScreen } from '../../ui/screen/ListScreen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export default function PlotsScreen(): ReactNode {
  const messages = useMessages(plotMessages);
  const { plots, query } = usePlots();
  return (
    <ListScreen
      header={
        <ScreenHeader title={messages.plots}>
          <AddButton label={messages.newPlot} onPress={openNewPlot} />
        </ScreenHeader>
      }
      data={plots}
      renderItem={({ item }) => <PlotCard plot={item} />}
      ListHeaderComponent={<CacheNotice query={query} />}
      ListEmptyComponent={PlotsEmptyState}
      onRefresh={query.isEnabled ? query.refetch : undefined}
    />
  );
}

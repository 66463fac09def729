import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { landMessages } from '../../i18n/land';
import { useMessages } from '../../i18n/messages';
import { useMeasurements } from '../../state/land/useMeasurements';
import { CacheNotice } from '../../ui/feedback/QueryStates';
import { MeasurementCard } from '../../ui/land/measurements/MeasurementCard';
import { MeasurementsEmptyState } from '../../ui/land/measurements/MeasurementsEmptyState';
import { ToolsCard } from '../../ui/land/ToolsCard';
import { PlotsOverview } from '../../ui/plots/PlotsOverview';
import { ListScreen } from '../../ui/screen/ListScreen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { Text } from '../../ui/Text';

export default function LandScreen(): ReactNode {
  const { tabs } = useMessages(commonMessages);
  const messages = useMessages(landMessages);
  const { measurements, query } = useMeasurements();
  return (
    <ListScreen
      header={<ScreenHeader title={tabs.land} isTab />}
      data={measurements}
      renderItem={({ item }) => <MeasurementCard measurement={item} />}
      ListHeaderComponent={
        <>
          <PlotsOverview />
          <Text variant="subtitle" color="heading" role="heading">
            {messages.landTools}
          </Text>
          <ToolsCard />
          <Text variant="subtitle" color="heading" role="heading">
            {messages.saved}
          </Text>
          <CacheNotice query={query} />
        </>
      }
      ListEmptyComponent={MeasurementsEmptyState}
      onRefresh={query.isEnabled ? query.refetch : undefined}
    />
  );
}

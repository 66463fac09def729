import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { CellTowerIcon } from 'phosphor-react-native/src/icons/CellTower';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { stationMessages } from '../../i18n/stations';
import { useStations } from '../../state/stations/stationQueries';
import { SignInPrompt } from '../../ui/accounts/SignInPrompt';
import { Button } from '../../ui/Button';
import { CacheNotice, QueryFallback } from '../../ui/feedback/QueryStates';
import { StateMessage } from '../../ui/feedback/StateMessage';
import { AddButton } from '../../ui/screen/AddButton';
import { ListScreen } from '../../ui/screen/ListScreen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';
import { StationCard } from '../../ui/stations/StationCard';

function openLinkScreen(): void {
  router.push('/stations/link');
}

function EmptyState({ query }: { query: UseQueryResult }): ReactNode {
  const messages = useMessages(stationMessages);
  if (!query.isEnabled) {
    return (
      <SignInPrompt icon={CellTowerIcon} title={messages.linkTitle} message={messages.guestHint} />
    );
  }
  if (!query.data) return <QueryFallback query={query} skeletonHeights={[150]} />;
  return (
    <StateMessage icon={CellTowerIcon} title={messages.linkTitle} message={messages.linkHint}>
      <Button label={messages.link} icon={QrCodeIcon} onPress={openLinkScreen} />
    </StateMessage>
  );
}

export default function StationsScreen(): ReactNode {
  const { tabs } = useMessages(commonMessages);
  const messages = useMessages(stationMessages);
  const query = useStations();
  return (
    <ListScreen
      header={
        <ScreenHeader title={tabs.stations} isTab>
          <AddButton label={messages.linkTitle} onPress={openLinkScreen} />
        </ScreenHeader>
      }
      data={query.data}
      renderItem={({ item }) => <StationCard station={item} />}
      ListHeaderComponent={<CacheNotice query={query} />}
      ListEmptyComponent={<EmptyState query={query} />}
      onRefresh={query.isEnabled ? query.refetch : undefined}
    />
  );
}

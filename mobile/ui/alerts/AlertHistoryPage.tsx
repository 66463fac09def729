import { CURRENT_LOCATION_ID, type AlertHistoryItem } from '@dinfa/core';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import type { ReactNode } from 'react';
import { alertMessages } from '../../i18n/alerts';
import { useMessages } from '../../i18n/messages';
import { useAlertHistory } from '../../state/alerts/useAlertHistory';
import { useOpenForecast } from '../../state/location/useSelectedLocation';
import { useNow } from '../../state/useNow';
import { Button } from '../Button';
import { CacheNotice, QueryFallback } from '../feedback/QueryStates';
import { StateMessage } from '../feedback/StateMessage';
import { useAction } from '../feedback/useAction';
import { IconButton } from '../IconButton';
import { ListScreen } from '../screen/ListScreen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { AlertHistoryCard } from './AlertHistoryCard';
import { AlertsViewControl, showAlertsView } from './AlertsViewControl';

export function AlertHistoryPage(): ReactNode {
  const messages = useMessages(alertMessages);
  const now = useNow();
  const openForecast = useOpenForecast();
  const { items, unreadItems, markItemsRead, query, loadNextPage, refreshList } = useAlertHistory();
  const markRead = useAction(markItemsRead);

  const openItem = (item: AlertHistoryItem): void => {
    const { plotId } = item;
    markRead.startAction([item]);
    openForecast(plotId === CURRENT_LOCATION_ID ? { kind: 'current' } : { kind: 'plot', plotId });
  };

  return (
    <ListScreen
      header={
        <ScreenHeader title={messages.alerts}>
          {unreadItems.length > 0 && (
            <IconButton
              icon={ChecksIcon}
              label={messages.markAllRead}
              onPress={() => markRead.startAction(unreadItems)}
            />
          )}
        </ScreenHeader>
      }
      data={items}
      renderItem={({ item }) => <AlertHistoryCard item={item} now={now} onPress={openItem} />}
      ListHeaderComponent={
        <>
          <AlertsViewControl view="history" />
          <CacheNotice query={query} />
        </>
      }
      ListEmptyComponent={
        query.data ? (
          <StateMessage icon={BellIcon} title={messages.empty} message={messages.emptyHint}>
            <Button label={messages.chooseAlerts} onPress={() => showAlertsView('rules')} />
          </StateMessage>
        ) : (
          <QueryFallback query={query} skeletonHeights={[120, 120, 120]} />
        )
      }
      onRefresh={refreshList}
      onEndReached={loadNextPage}
    />
  );
}

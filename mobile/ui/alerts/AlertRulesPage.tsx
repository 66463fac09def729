import { ALERT_TYPES, CURRENT_LOCATION_ID } from '@dinfa/core';
import type { ReactNode } from 'react';
import { alertMessages } from '../../i18n/alerts';
import { useDateFormatter } from '../../i18n/dates';
import { locationMessages } from '../../i18n/location';
import { useMessages } from '../../i18n/messages';
import { useAlertDelivery } from '../../state/alerts/useAlertDelivery';
import { getRuleSetting, useAlertRules } from '../../state/alerts/useAlertRules';
import { usePlots } from '../../state/plots/usePlots';
import { useNow } from '../../state/useNow';
import { Card, Divider } from '../Card';
import { CacheNotice, QueryFallback } from '../feedback/QueryStates';
import { Column } from '../Layout';
import { ListScreen } from '../screen/ListScreen';
import { ScreenHeader } from '../screen/ScreenHeader';
import { Text } from '../Text';
import { AlertRuleRow } from './AlertRuleRow';
import { AlertsViewControl } from './AlertsViewControl';

function LocationAge(): ReactNode {
  const messages = useMessages(alertMessages);
  const { formatAge } = useDateFormatter();
  const now = useNow();
  const location = useAlertDelivery()?.location;
  return (
    <Text variant="caption" color="secondary">
      {location
        ? messages.locationAge(formatAge(location.updatedAt, now))
        : messages.locationUnknown}
    </Text>
  );
}

function LocationRulesCard({ plotId, name }: { plotId: string; name: string }): ReactNode {
  const { rules } = useAlertRules();
  return (
    <Card>
      <Column>
        <Text variant="subtitle" color="heading" role="heading">
          {name}
        </Text>
        {plotId === CURRENT_LOCATION_ID && <LocationAge />}
      </Column>
      <Divider />
      {ALERT_TYPES.map((type) => (
        <AlertRuleRow key={type} rule={getRuleSetting(rules, plotId, type)} locationName={name} />
      ))}
    </Card>
  );
}

export function AlertRulesPage(): ReactNode {
  const messages = useMessages(alertMessages);
  const currentLocation = { id: CURRENT_LOCATION_ID, name: useMessages(locationMessages).current };
  const { plots } = usePlots();
  const { query } = useAlertRules();
  return (
    <ListScreen
      header={<ScreenHeader title={messages.alerts} />}
      data={query.data ? [...plots, currentLocation] : []}
      renderItem={({ item }) => <LocationRulesCard plotId={item.id} name={item.name} />}
      ListHeaderComponent={
        <>
          <AlertsViewControl view="rules" />
          <CacheNotice query={query} />
        </>
      }
      ListEmptyComponent={<QueryFallback query={query} skeletonHeights={[320, 320]} />}
      onRefresh={query.refetch}
    />
  );
}

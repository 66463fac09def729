import { router } from 'expo-router';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactNode } from 'react';
import { alertMessages } from '../../i18n/alerts';
import { useMessages } from '../../i18n/messages';
import { useAlertDelivery } from '../../state/alerts/useAlertDelivery';
import { useAlertRules } from '../../state/alerts/useAlertRules';
import { useNotificationPermission } from '../../state/alerts/useNotificationPermission';
import { Button } from '../Button';
import { Notice } from '../feedback/Notice';
import { useAction } from '../feedback/useAction';
import { useOfferSettings } from '../feedback/useOfferSettings';
import { SegmentedControl } from '../SegmentedControl';

const VIEWS = ['history', 'rules'] as const;
export type AlertsView = (typeof VIEWS)[number];

export function showAlertsView(view: AlertsView): void {
  router.setParams({ view });
}

/** Says why enabled rules will not cause a notification, if there is a reason. */
function DeliveryNotice(): ReactNode {
  const messages = useMessages(alertMessages);
  const delivery = useAlertDelivery();
  const hasEnabledRule = useAlertRules().rules.some((rule) => rule.enabled);
  const { permission = 'granted', requestPermission } = useNotificationPermission();
  const offerSettings = useOfferSettings('notifications');
  const enable = useAction(permission === 'blocked' ? offerSettings : requestPermission);

  if (delivery?.isPushAvailable === false)
    return <Notice icon={BellSlashIcon} message={messages.pushUnavailable} />;
  if (!hasEnabledRule || permission === 'granted') return null;
  return (
    <>
      <Notice icon={BellSlashIcon} message={messages.notificationsOff} />
      <Button
        label={messages.enableNotifications}
        variant="secondary"
        onPress={enable.startAction}
      />
    </>
  );
}

export function AlertsViewControl({ view }: { view: AlertsView }): ReactNode {
  const messages = useMessages(alertMessages);
  const options = VIEWS.map((value) => ({ value, label: messages.views[value] }));
  return (
    <>
      <SegmentedControl
        label={messages.alerts}
        options={options}
        value={view}
        onChange={showAlertsView}
      />
      <DeliveryNotice />
    </>
  );
}

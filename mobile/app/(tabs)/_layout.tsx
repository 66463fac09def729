import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { CellTowerIcon } from 'phosphor-react-native/src/icons/CellTower';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { useAlertSync } from '../../state/alerts/useAlertDelivery';
import { usePlotForecastPrefetch } from '../../state/forecast/useForecast';
import { usePreferences } from '../../state/preferences/usePreferences';
import { usePurchaseSync } from '../../state/purchases/usePurchases';
import { FloatingTabBar, TAB_BAR_CLEARANCE } from '../../ui/screen/FloatingTabBar';
import { TabBarClearanceContext } from '../../ui/screen/Screen';

const TABS = [
  { routeName: 'index', icon: CloudSunIcon },
  { routeName: 'land', icon: MapTrifoldIcon },
  { routeName: 'community', icon: UsersThreeIcon },
  { routeName: 'stations', icon: CellTowerIcon },
  { routeName: 'profile', icon: UserCircleIcon },
] as const;

/** Work that continues on every screen. As a component, its updates do not re-render the tabs. */
function BackgroundWork(): ReactNode {
  usePlotForecastPrefetch();
  useAlertSync();
  usePurchaseSync();
  return null;
}

export default function TabsLayout(): ReactNode {
  const messages = useMessages(commonMessages);
  const { isOnboarded } = usePreferences();
  if (!isOnboarded) return <Redirect href="/onboarding" />;

  const tabs = TABS.map((tab) => ({ ...tab, label: messages.tabs[tab.routeName] }));
  return (
    <TabBarClearanceContext value={TAB_BAR_CLEARANCE}>
      <BackgroundWork />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} tabs={tabs} />}
      />
    </TabBarClearanceContext>
  );
}

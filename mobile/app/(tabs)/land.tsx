import type { ReactNode } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { PlotsOverview } from '../../ui/plots/PlotsOverview';
import { Screen } from '../../ui/screen/Screen';
import { ScreenHeader } from '../../ui/screen/ScreenHeader';

export default function LandScreen(): ReactNode {
  const { tabs } = useMessages(commonMessages);
  return (
    <Screen header={<ScreenHeader title={tabs.land} isTab />}>
      <PlotsOverview />
    </Screen>
  );
}

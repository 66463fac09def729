import { calculateSum, M2_PER_RAI } from '@dinfa/core';
import { router } from 'expo-router';
import { FarmIcon } from 'phosphor-react-native/src/icons/Farm';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { formatNumber } from '../../i18n/numbers';
import { plotMessages } from '../../i18n/plots';
import { unitMessages } from '../../i18n/units';
import { usePlots } from '../../state/plots/usePlots';
import { Card, Divider } from '../Card';
import { SettingsRow } from '../SettingsRow';
import { openNewPlot } from './PlotsEmptyState';

/** The Land tab's entry to the plots list and the plot editor. */
export function PlotsOverview(): ReactNode {
  const messages = useMessages(plotMessages);
  const units = useMessages(unitMessages);
  const { plots } = usePlots();
  const totalRai = calculateSum(plots.map((plot) => plot.areaM2 / M2_PER_RAI));
  const summary = `${messages.plotCount(plots.length)} · ${formatNumber(totalRai, 2)} ${units.rai}`;
  return (
    <Card isUnpadded>
      <SettingsRow
        icon={FarmIcon}
        label={messages.plots}
        hint={plots.length > 0 ? summary : null}
        onPress={() => router.push('/plots')}
      />
      <Divider />
      <SettingsRow
        icon={PlusIcon}
        label={messages.addPlot}
        hint={messages.emptyHint}
        onPress={openNewPlot}
      />
    </Card>
  );
}

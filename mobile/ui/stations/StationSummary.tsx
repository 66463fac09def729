import type { Station, StationStatus } from '@dinfa/core';
import { BatteryHighIcon } from 'phosphor-react-native/src/icons/BatteryHigh';
import { BatteryLowIcon } from 'phosphor-react-native/src/icons/BatteryLow';
import { SolarPanelIcon } from 'phosphor-react-native/src/icons/SolarPanel';
import type { ReactNode } from 'react';
import { useDateFormatter } from '../../i18n/dates';
import { useMessages } from '../../i18n/messages';
import { formatNumber } from '../../i18n/numbers';
import { stationMessages } from '../../i18n/stations';
import { useNow } from '../../state/useNow';
import { Icon, type Glyph } from '../Icon';
import { Column, Row } from '../Layout';
import { Quantity } from '../Quantity';
import { StatusPill, type StatusColor } from '../StatusPill';
import { Text } from '../Text';

const LOW_BATTERY_PCT = 20;
const STATUS_COLORS: Record<StationStatus, StatusColor> = {
  online: 'good',
  stale: 'caution',
  offline: 'error',
};

interface PowerValueProps {
  icon: Glyph;
  label: string;
  value: string;
  unit: string;
  isWarning?: boolean;
}

function PowerValue({ icon, label, value, unit, isWarning }: PowerValueProps): ReactNode {
  return (
    <Row gap="sm" isFlexible>
      <Icon glyph={icon} color={isWarning ? 'error' : 'good'} weight="duotone" />
      <Column isFlexible>
        <Quantity value={value} unit={unit} color={isWarning ? 'error' : 'heading'} />
        <Text variant="caption" color={isWarning ? 'error' : 'secondary'}>
          {label}
        </Text>
      </Column>
    </Row>
  );
}

/** The status, the age of the newest reading and the power state. It belongs on a card. */
export function StationSummary({ station }: { station: Station }): ReactNode {
  const { status, lastSeenAt, batteryPct, solarW } = station;
  const messages = useMessages(stationMessages);
  const { formatAge } = useDateFormatter();
  const now = useNow();
  const isBatteryLow = batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
  const solarState = solarW === 0 ? messages.solarIdle : messages.solarCharging;

  return (
    <Column gap="md">
      <Row gap="sm" isWrapping>
        {lastSeenAt ? (
          <StatusPill label={messages.statuses[status]} color={STATUS_COLORS[status]} />
        ) : (
          <StatusPill label={messages.waiting} color="link" />
        )}
        <Text variant="caption" color="secondary">
          {lastSeenAt ? messages.lastReading(formatAge(lastSeenAt, now)) : messages.notReported}
        </Text>
      </Row>
      <Row gap="sm" align="flex-start">
        <PowerValue
          icon={isBatteryLow ? BatteryLowIcon : BatteryHighIcon}
          label={isBatteryLow ? messages.batteryLow : messages.battery}
          value={formatNumber(batteryPct)}
          unit="%"
          isWarning={isBatteryLow}
        />
        <PowerValue
          icon={SolarPanelIcon}
          label={solarW === null ? messages.solar : solarState}
          value={formatNumber(solarW, 1)}
          unit={messages.watt}
        />
      </Row>
    </Column>
  );
}

import { getLocalTime, type ExternalDevice } from '@dinfa/core';
import { DEVICE_TIME_ZONE, useDateFormatter } from '../../../i18n/dates';
import { deviceMessages } from '../../../i18n/devices';
import { useMessages } from '../../../i18n/messages';
import { useNow } from '../../../state/useNow';
import type { StatusColor } from '../../StatusPill';

interface SwitchStatus {
  label: string;
  color: StatusColor;
  hint?: string;
}

/** Describes a receiving device. It is "on" or "off" only by the station's acknowledgement. */
export function useSwitchStatus({ latestCommand, runningUntil }: ExternalDevice): SwitchStatus {
  const messages = useMessages(deviceMessages);
  const { formatTime, formatWeekday } = useDateFormatter();
  const now = useNow();
  if (!latestCommand) return { label: messages.noCommand, color: 'link' };

  const { state, action } = latestCommand;
  if (state === 'pending') {
    return {
      label: messages.pending[action],
      color: 'caution',
      hint: messages.pendingHints[action],
    };
  }
  if (state === 'unconfirmed') {
    return { label: messages.unconfirmed, color: 'error', hint: messages.unconfirmedHint };
  }

  const hint = state === 'expired' ? messages.expiredHint : undefined;
  if (runningUntil && new Date(runningUntil) > now) {
    const isToday =
      getLocalTime(runningUntil, DEVICE_TIME_ZONE).date ===
      getLocalTime(now, DEVICE_TIME_ZONE).date;
    const dayPrefix = isToday ? '' : `${formatWeekday(runningUntil)} `;
    return { label: messages.onUntil(dayPrefix + formatTime(runningUntil)), color: 'good', hint };
  }
  if (state === 'expired') return { label: messages.expired, color: 'error', hint };
  return { label: messages.off, color: 'link' };
}

import { describeAlert, type AlertMatch, type AlertType } from '@dinfa/core';
import { use } from 'react';
import { alertMessages } from '../../i18n/alerts';
import { useDateFormatter } from '../../i18n/dates';
import { LanguageContext, useMessages } from '../../i18n/messages';

interface AlertWording {
  formatHeadline: (alert: { type: AlertType; value: number }) => string;
  formatExpectedTime: (time: AlertMatch['time']) => string;
}

export function useAlertWording(timeZone: string | undefined): AlertWording {
  const language = use(LanguageContext);
  const messages = useMessages(alertMessages);
  const { formatDay, formatTime } = useDateFormatter(timeZone);
  return {
    formatHeadline: (alert) => describeAlert(alert, language),
    formatExpectedTime: (time) => messages.expectedAt(formatDay(time), formatTime(time)),
  };
}

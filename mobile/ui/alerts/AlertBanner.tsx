import {
  ALERT_TYPES,
  CURRENT_LOCATION_ID,
  findNotableAlertMatch,
  selectForecastWindow,
  type Forecast,
} from '@dinfa/core';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { alertMessages } from '../../i18n/alerts';
import { useMessages } from '../../i18n/messages';
import { getRuleSetting, useAlertRules } from '../../state/alerts/useAlertRules';
import type { ForecastLocation } from '../../state/location/useSelectedLocation';
import { alertBannerColors, ColorSchemeContext, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAlertWording } from './useAlertWording';

interface Props {
  location: ForecastLocation;
  forecast: Forecast;
  now: Date;
}

/** Applies the location's rules to the displayed forecast, so it is current and works offline. */
export function AlertBanner({ location, forecast, now }: Props): ReactNode {
  const messages = useMessages(alertMessages);
  const { formatHeadline, formatExpectedTime } = useAlertWording(forecast.timeZone);
  const { rules } = useAlertRules();
  const window = selectForecastWindow([...forecast.pastHours, ...forecast.hours], now);
  if (!window || location.kind === 'point') return null;

  const plotId = location.kind === 'plot' ? location.plot.id : CURRENT_LOCATION_ID;
  const [mainAlert, ...otherAlerts] = ALERT_TYPES.flatMap((type) => {
    const rule = getRuleSetting(rules, plotId, type);
    const match = rule.enabled && findNotableAlertMatch(rule, window);
    return match ? [{ ...match, type }] : [];
  });
  if (!mainAlert) return null;

  return (
    <Touchable onPress={() => router.push('/alerts')}>
      <LinearGradient colors={alertBannerColors.gradient} style={styles.banner}>
        <ColorSchemeContext value="dark">
          <Row gap="sm">
            <Icon glyph={WarningIcon} size={18} color="rain" weight="fill" />
            <Text variant="label" color="rain">
              {messages.bannerLabel}
            </Text>
          </Row>
          <Text variant="title" color="heading">
            {formatHeadline(mainAlert)}
          </Text>
          <Text>{formatExpectedTime(mainAlert.time)}</Text>
          {otherAlerts.length > 0 && (
            <Text variant="caption">
              {messages.alsoExpected(otherAlerts.map(formatHeadline).join(', '))}
            </Text>
          )}
        </ColorSchemeContext>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: alertBannerColors.border,
  },
});

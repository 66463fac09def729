import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { forecastMessages } from '../../i18n/forecast';
import { useMessages } from '../../i18n/messages';
import { formatRain, formatTemperature } from '../../i18n/numbers';
import { plotMessages } from '../../i18n/plots';
import { unitMessages } from '../../i18n/units';
import { useForecast } from '../../state/forecast/useForecast';
import { useForecastPeriods } from '../../state/forecast/useForecastPeriods';
import { toPlotLocation, useOpenForecast } from '../../state/location/useSelectedLocation';
import type { ListedPlot } from '../../state/plots/plotWrites';
import { useIsStable } from '../../state/useIsStable';
import { useNow } from '../../state/useNow';
import { spacing } from '../../theme';
import { SprayAdviceRow } from '../advice/WorkAdviceCard';
import { WeatherIcon } from '../forecast/WeatherIcon';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A row that only scrolls past makes no request, which keeps a long list within the rate limit. */
const FETCH_DELAY_MS = 700;

/** Today's weather on a plot. A press opens the plot's forecast. */
export function PlotWeatherRow({ plot }: { plot: ListedPlot }): ReactNode {
  const messages = useMessages(forecastMessages);
  const units = useMessages(unitMessages);
  const hint = useMessages(plotMessages).showForecast(plot.name);
  const openForecast = useOpenForecast();
  const now = useNow();
  const { forecast } = useForecast(toPlotLocation(plot), useIsStable(plot.id, FETCH_DELAY_MS));
  const { hours, days } = useForecastPeriods(forecast, now);
  const [today] = days;

  return (
    <Touchable
      accessibilityHint={hint}
      onPress={() => openForecast({ kind: 'plot', plotId: plot.id })}
      style={styles.row}
    >
      <Row gap="sm">
        <WeatherIcon condition={today?.condition ?? null} size={26} />
        <Text variant="rowValue" color="high" isCompact>
          {formatTemperature(today?.highC ?? null)}
        </Text>
        <Text variant="rowValue" color="low" isCompact>
          {formatTemperature(today?.lowC ?? null)}
        </Text>
        <Column align="flex-end" isFlexible>
          <Text variant="label" color="rain">
            {messages.rainToday} {formatRain(today?.rainMm ?? null)} {units.mm}
          </Text>
        </Column>
        <Icon glyph={CaretRightIcon} size={16} weight="bold" />
      </Row>
      {forecast && <SprayAdviceRow hours={hours} timeZone={forecast.timeZone} now={now} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});

import { findAlertMatch, getUpcomingHours, type AlertCondition } from '@dinfa/core';
import type { ReactNode } from 'react';
import { alertMessages } from '../../i18n/alerts';
import { useMessages } from '../../i18n/messages';
import { useForecast } from '../../state/forecast/useForecast';
import type { ForecastLocation } from '../../state/location/useSelectedLocation';
import { useNow } from '../../state/useNow';
import { createThemedStyles, radii, spacing } from '../../theme';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Column } from '../Layout';
import { Text } from '../Text';
import { useAlertWording } from './useAlertWording';

interface Props {
  condition: AlertCondition;
  location: ForecastLocation;
}

/** Shows whether the present forecast meets `condition`, by the function that the server uses. */
export function RulePreview({ condition, location }: Props): ReactNode {
  const styles = useStyles();
  const messages = useMessages(alertMessages);
  const { forecast } = useForecast(location);
  const { formatHeadline, formatExpectedTime } = useAlertWording(forecast?.timeZone);
  const hours = getUpcomingHours(forecast?.hours ?? [], useNow());
  const match = findAlertMatch(condition, hours);
  const noMatchText = hours.length > 0 ? messages.wouldNotTrigger : messages.previewUnavailable;
  const conclusion = match ? messages.wouldTrigger : noMatchText;
  useAnnouncement(conclusion);
  return (
    <Column accessible style={styles.preview}>
      <Text variant="label" color="heading">
        {conclusion}
      </Text>
      {match && (
        <Text variant="caption">
          {formatHeadline({ ...match, type: condition.type })} · {formatExpectedTime(match.time)}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { padding: spacing.md, borderRadius: radii.cell, backgroundColor: colors.selected },
}));

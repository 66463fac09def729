import type { Forecast } from '@dinfa/core';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useDateFormatter } from '../../i18n/dates';
import { forecastMessages } from '../../i18n/forecast';
import { useMessages } from '../../i18n/messages';
import { useAction } from '../feedback/useAction';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function ForecastAttribution({ forecast }: { forecast: Forecast }): ReactNode {
  const {
    fetchedAt,
    timeZone,
    source: { name, url },
  } = forecast;
  const messages = useMessages(forecastMessages);
  const { formatDate, formatTime } = useDateFormatter(timeZone);
  const openLink = useAction((linkUrl: string) => Linking.openURL(linkUrl));
  const sourceText = (
    <Text variant="label" color={url ? 'link' : 'secondary'} isCentered>
      {messages.source(name)}
    </Text>
  );
  return (
    <Column>
      <Text variant="label" color="secondary" isCentered>
        {messages.updatedAt(`${formatDate(fetchedAt)} ${formatTime(fetchedAt)}`)}
      </Text>
      <Text variant="caption" color="secondary" isCentered>
        {messages.resolution}
      </Text>
      {url ? (
        <Touchable role="link" onPress={() => openLink.startAction(url)}>
          {sourceText}
        </Touchable>
      ) : (
        sourceText
      )}
    </Column>
  );
}

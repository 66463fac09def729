import type { ForecastCorrection } from '@dinfa/core';
import { CellTowerIcon } from 'phosphor-react-native/src/icons/CellTower';
import type { ReactNode } from 'react';
import { forecastMessages } from '../../i18n/forecast';
import { useMessages } from '../../i18n/messages';
import { formatNumber } from '../../i18n/numbers';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** Explains the green temperatures, with the error that the station measured. */
export function CorrectionNote({ correction }: { correction: ForecastCorrection }): ReactNode {
  const messages = useMessages(forecastMessages);
  const { stationName, blendedMaeC, correctedMaeC } = correction;
  return (
    <Row accessible gap="sm">
      <Icon glyph={CellTowerIcon} size={20} color="good" />
      <Column isFlexible>
        <Text variant="label" color="good">
          {messages.correctedBy(stationName)}
        </Text>
        <Text variant="caption" color="secondary">
          {messages.correctionError(formatNumber(blendedMaeC, 1), formatNumber(correctedMaeC, 1))}
        </Text>
      </Column>
    </Row>
  );
}

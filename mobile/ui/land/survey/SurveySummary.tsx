import { calculateAreaUncertainty, calculateSurvey, type SurveyPoint } from '@dinfa/core';
import { memo, type ReactNode } from 'react';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { surveyMessages } from '../../../i18n/survey';
import { Column } from '../../Layout';
import { AreaSummary } from '../../plots/AreaSummary';
import { Text } from '../../Text';
import { DetailRow } from '../DetailRow';
import { useLandFormatter } from '../useLandFormatter';

interface Props {
  points: readonly SurveyPoint[];
}

export const SurveySummary = memo(function SurveySummary({ points }: Props): ReactNode {
  const land = useMessages(landMessages);
  const messages = useMessages(surveyMessages);
  const { formatLength, formatSquareMetres } = useLandFormatter();
  const { lengthM, areaM2 } = calculateSurvey(points);
  const uncertaintyM2 = calculateAreaUncertainty(points);

  if (lengthM === null) {
    return (
      <Text variant="label" color="secondary" isCentered>
        {messages.intro}
      </Text>
    );
  }
  return (
    <Column>
      {areaM2 !== null && <AreaSummary areaM2={areaM2} />}
      <DetailRow
        label={areaM2 === null ? land.length : land.perimeter}
        value={formatLength(lengthM)}
      />
      {uncertaintyM2 !== null && (
        <DetailRow label={messages.uncertainty} value={`±${formatSquareMetres(uncertaintyM2)}`} />
      )}
    </Column>
  );
});

import { calculateSegmentLength, getItem, hasPoorAccuracy, type SurveyPoint } from '@dinfa/core';
import { useMessages } from '../../../i18n/messages';
import { formatCoordinates } from '../../../i18n/numbers';
import { surveyMessages } from '../../../i18n/survey';
import { useLandFormatter } from '../useLandFormatter';

/** About 0.1 m. */
export const COORDINATE_DECIMAL_COUNT = 6;

interface PointDescription {
  /** "1) 16.000000, 103.000000" */
  title: string;
  /** "39.9 m to point 2", or null for the end of a line. */
  segment: string | null;
  /** "GPS weak ±25 m", or null for a point that is not from GPS. */
  accuracy: string | null;
  isFlagged: boolean;
}

interface PointDescriptions {
  describeAccuracy: (point: SurveyPoint) => string;
  describePoint: (points: readonly SurveyPoint[], index: number) => PointDescription;
}

export function usePointDescriptions(): PointDescriptions {
  const messages = useMessages(surveyMessages);
  const { formatLength, formatDimensions } = useLandFormatter();

  const describeAccuracy = (point: SurveyPoint): string => {
    if (!point.accuracyM) return messages.unknownAccuracy;
    // Rounding up keeps a flagged 20.3 m from being shown as the acceptable 20 m.
    const accuracy = `±${formatDimensions(Math.ceil(point.accuracyM))}`;
    return hasPoorAccuracy(point)
      ? messages.poorAccuracy(accuracy)
      : messages.goodAccuracy(accuracy);
  };

  const describePoint = (points: readonly SurveyPoint[], index: number): PointDescription => {
    const point = getItem(points, index);
    const lengthM = calculateSegmentLength(points, index);
    const nextPointNumber = ((index + 1) % points.length) + 1;
    return {
      title: `${index + 1}) ${formatCoordinates(point, COORDINATE_DECIMAL_COUNT)}`,
      segment: lengthM === null ? null : messages.segment(formatLength(lengthM), nextPointNumber),
      accuracy: point.accuracyM === undefined ? null : describeAccuracy(point),
      isFlagged: hasPoorAccuracy(point),
    };
  };

  return { describeAccuracy, describePoint };
}

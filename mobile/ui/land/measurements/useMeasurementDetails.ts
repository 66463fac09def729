import {
  calculateAreaUncertainty,
  calculateHaulage,
  calculateMeasurement,
  calculatePond,
  getItem,
  hasPoorAccuracy,
  M2_PER_HECTARE,
  toThaiArea,
  type HaulageInputs,
  type MeasurementInput,
} from '@dinfa/core';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { formatCoordinates, formatDecimal, formatNumber } from '../../../i18n/numbers';
import { soilMessages } from '../../../i18n/soil';
import { surveyMessages } from '../../../i18n/survey';
import { unitMessages } from '../../../i18n/units';
import type { Detail } from '../DetailRow';
import { COORDINATE_DECIMAL_COUNT } from '../survey/usePointDescriptions';
import { formatPrice, useLandFormatter } from '../useLandFormatter';

/** A value that is not a string marks a detail that does not apply. */
type OptionalDetail = [label: string, value: string | false | null];

function createSection(...details: OptionalDetail[]): Detail[] {
  return details.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** Returns the results and inputs of `measurement` in sections, for the screen and shared text. */
export function useMeasurementDetails(measurement: MeasurementInput): Detail[][] {
  const land = useMessages(landMessages);
  const soil = useMessages(soilMessages);
  const survey = useMessages(surveyMessages);
  const units = useMessages(unitMessages);
  const { formatArea, formatDimensions, formatLength, formatSquareMetres, formatVolume } =
    useLandFormatter();
  const { tool, inputs, points } = measurement;
  const { areaM2, lengthM, volumeM3 } = calculateMeasurement(measurement);

  const describeExtent = (): Detail[] =>
    createSection(
      [land.area, areaM2 !== null && formatArea(areaM2)],
      [land.thaiUnits, areaM2 !== null && units.thaiArea(toThaiArea(areaM2))],
      [land.hectares, areaM2 !== null && formatNumber(areaM2 / M2_PER_HECTARE, 2)],
      [areaM2 === null ? land.length : land.perimeter, lengthM !== null && formatLength(lengthM)],
    );

  const describeVolume = (
    label: string,
    soilM3: number | null,
    haulage: HaulageInputs,
  ): Detail[] => {
    if (soilM3 === null) return [];
    const { hauledVolumeM3, loadCount, totalPrice } = calculateHaulage(soilM3, haulage);
    const allowanceLabel = soil.withAllowance(`${formatDecimal(haulage.allowancePct)}%`);
    return createSection(
      [label, formatVolume(soilM3)],
      [allowanceLabel, haulage.allowancePct > 0 && formatVolume(hauledVolumeM3)],
      [soil.truckLoads, formatNumber(loadCount)],
      [soil.totalPrice, totalPrice !== null && formatPrice(totalPrice)],
    );
  };

  const describeTrucks = ({ truckCapacityM3, pricePerLoad }: HaulageInputs): OptionalDetail[] => [
    [soil.truckCapacity, `${formatDecimal(truckCapacityM3)} ${units.m3}`],
    [soil.pricePerLoad, pricePerLoad !== undefined && formatPrice(pricePerLoad)],
  ];

  const createSections = (): Detail[][] => {
    switch (tool) {
      case 'survey': {
        const uncertaintyM2 = calculateAreaUncertainty(points);
        const poorPointCount = points.filter(hasPoorAccuracy).length;
        return [
          describeExtent(),
          createSection(
            [survey.uncertainty, uncertaintyM2 !== null && `±${formatSquareMetres(uncertaintyM2)}`],
            [survey.poorPoints, poorPointCount > 0 && survey.pointCount(poorPointCount)],
          ),
        ];
      }
      case 'radius':
        return [
          describeExtent(),
          createSection(
            [land.radius, formatDimensions(inputs.radiusM)],
            [land.center, formatCoordinates(getItem(points, 0), COORDINATE_DECIMAL_COUNT)],
          ),
        ];
      case 'pond': {
        const pond = calculatePond(inputs);
        return [
          describeVolume(soil.volume, volumeM3, inputs),
          describeVolume(soil.prismoidalVolume, pond?.prismoidalVolumeM3 ?? null, inputs),
          createSection(
            [soil.top, formatDimensions(inputs.lengthM, inputs.widthM)],
            [soil.bottom, pond && formatDimensions(pond.bottomLengthM, pond.bottomWidthM)],
            [soil.depth, formatDimensions(inputs.depthM)],
            [soil.slope, formatDecimal(inputs.slopeRatio)],
            ...describeTrucks(inputs),
          ),
        ];
      }
      case 'fill':
        return [
          describeVolume(soil.volume, volumeM3, inputs),
          createSection(
            [land.area, formatArea(inputs.areaM2)],
            [soil.currentHeight, formatDimensions(inputs.currentHeightM)],
            [soil.targetHeight, formatDimensions(inputs.targetHeightM)],
            ...describeTrucks(inputs),
          ),
        ];
    }
  };

  return createSections().filter((section) => section.length > 0);
}

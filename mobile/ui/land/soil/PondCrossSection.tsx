import { clampNumber, type PondDimensions, type PondResult } from '@dinfa/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useMessages } from '../../../i18n/messages';
import { soilMessages } from '../../../i18n/soil';
import {
  createThemedStyles,
  createTint,
  mapColors,
  radii,
  spacing,
  useColors,
} from '../../../theme';
import { Column } from '../../Layout';
import { Text } from '../../Text';
import { useLandFormatter } from '../useLandFormatter';

const WIDTH = 280;
const HEIGHT = 84;
const BANK_WIDTH = 20;
const TOP_WIDTH = WIDTH - 2 * BANK_WIDTH;
const SURFACE_Y = 2;
/** The depth is to scale between these limits, which leave room for its label. */
const MIN_DEPTH = 36;
const MAX_DEPTH = 76;
/** Shapes the drawing until the user has typed the dimension. */
const EXAMPLE = { widthM: 10, depthM: 2.5, slopeRatio: 1 };

interface Props {
  dimensions: Partial<PondDimensions>;
  pond: PondResult | null;
}

/** A section across the shorter side, which is where the slopes meet first. */
export function PondCrossSection({ dimensions, pond }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const messages = useMessages(soilMessages);
  const { formatDimensions } = useLandFormatter();

  const {
    lengthM = Infinity,
    widthM = EXAMPLE.widthM,
    depthM = EXAMPLE.depthM,
    slopeRatio = EXAMPLE.slopeRatio,
  } = dimensions;
  const scale = TOP_WIDTH / Math.min(lengthM, widthM);
  const depth = clampNumber(depthM * scale, MIN_DEPTH, MAX_DEPTH);
  const inset = Math.round(Math.min(slopeRatio * depthM * scale, TOP_WIDTH / 2));
  const basin = `l${inset} ${depth}h${TOP_WIDTH - 2 * inset}l${inset} ${-depth}`;
  const ground = `M0 ${SURFACE_Y}h${BANK_WIDTH}${basin}h${BANK_WIDTH}`;

  return (
    <Column accessible accessibilityHint={messages.crossSection} gap="xs">
      <Text variant="label" color="heading" isCentered>
        {`${messages.top} ${formatDimensions(dimensions.lengthM, dimensions.widthM)}`}
      </Text>
      <View>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={`${ground}V${HEIGHT}H0z`} fill={createTint(colors.temperatureLine)} />
          <Path d={`M${BANK_WIDTH} ${SURFACE_Y}${basin}z`} fill={mapColors.fill} />
          <Path d={ground} fill="none" stroke={colors.temperatureLine} strokeWidth={2.5} />
          <Path d={`M${WIDTH / 2} ${SURFACE_Y}v${depth}`} stroke={colors.link} strokeWidth={1.5} />
        </Svg>
        <Column align="center" justify="center" style={[styles.depthArea, { height: depth }]}>
          <Text variant="smallLabel" color="heading" isCompact style={styles.depthLabel}>
            {`${messages.depth} ${formatDimensions(dimensions.depthM)}`}
          </Text>
        </Column>
      </View>
      <Text variant="label" color="heading" isCentered>
        {`${messages.bottom} ${formatDimensions(pond?.bottomLengthM, pond?.bottomWidthM)}`}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  depthArea: { position: 'absolute', top: SURFACE_Y, left: 0, right: 0 },
  depthLabel: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
}));

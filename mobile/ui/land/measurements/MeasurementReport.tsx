import { getMeasurementOutline, type MeasurementInput, type PlotShape } from '@dinfa/core';
import { router } from 'expo-router';
import { FarmIcon } from 'phosphor-react-native/src/icons/Farm';
import { Fragment, useMemo, type ReactNode } from 'react';
import { landMessages } from '../../../i18n/land';
import { useMessages } from '../../../i18n/messages';
import { usePlotDraft } from '../../../state/plots/usePlotDraft';
import { Card, CardSection, Divider } from '../../Card';
import { Column } from '../../Layout';
import { SettingsRow } from '../../SettingsRow';
import { DetailRow } from '../DetailRow';
import { OutlineMap } from './OutlineMap';
import { PointsCard } from './PointsCard';
import { ShareCard } from './ShareCard';
import { useMeasurementDetails } from './useMeasurementDetails';

const PLOT_DRAFT_ID = 'survey';

function toPlotShape({ tool, inputs, points }: MeasurementInput): PlotShape | null {
  if (tool === 'radius') return { kind: 'circle', points, radiusM: inputs.radiusM };
  if (tool !== 'survey' || points.length === 2) return null;
  return { kind: points.length === 1 ? 'point' : 'polygon', points, radiusM: null };
}

/** The cards that present a saved or unsaved measurement, and share it. */
export function MeasurementReport({ measurement }: { measurement: MeasurementInput }): ReactNode {
  const messages = useMessages(landMessages);
  const sections = useMeasurementDetails(measurement);
  const plotDraft = usePlotDraft(PLOT_DRAFT_ID);
  const outline = useMemo(() => getMeasurementOutline(measurement), [measurement]);
  const plotShape = toPlotShape(measurement);

  const openPlotDetails = (): void => {
    plotDraft.updateDraft({ ...plotShape, name: measurement.name || plotDraft.value.name });
    router.push(`/plots/${PLOT_DRAFT_ID}/details`);
  };

  return (
    <>
      <Card isUnpadded>
        {outline.length > 0 && <OutlineMap points={outline} />}
        {sections.map((section, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <CardSection>
              <Column gap="xs">
                {section.map((detail) => (
                  <DetailRow key={detail.label} {...detail} />
                ))}
              </Column>
            </CardSection>
          </Fragment>
        ))}
        {plotShape && (
          <>
            <Divider />
            <SettingsRow icon={FarmIcon} label={messages.saveAsPlot} onPress={openPlotDetails} />
          </>
        )}
      </Card>
      <ShareCard measurement={measurement} sections={sections} />
      {measurement.tool === 'survey' && <PointsCard points={measurement.points} />}
    </>
  );
}

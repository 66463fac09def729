import { randomUUID } from 'node:crypto';
import { createLocalProjection, getItem, type LatLon, type PlotInput } from '@dinfa/core';
import { PlotsService } from '../../../server/src/plots/plots.service';
import { DEMO_FARM_POINT } from '../../demo';
import type { SeedContext } from '.';

/** Converts offsets in metres east and north of the demo farm. */
function createPoints(...offsetsM: [x: number, y: number][]): LatLon[] {
  const { toLatLon } = createLocalProjection([DEMO_FARM_POINT]);
  return offsetsM.map(([x, y]) => toLatLon({ x, y }));
}

const DEMO_PLOTS: PlotInput[] = [
  {
    name: 'สวนมะม่วง',
    cropNote: 'น้ำดอกไม้ 120 ต้น',
    kind: 'point',
    points: createPoints([-9000, 7000]),
  },
  {
    name: 'ไร่อ้อยริมห้วย',
    cropNote: 'อ้อยขอนแก่น 3',
    kind: 'polygon',
    points: createPoints([900, 400], [1120, 430], [1150, 560], [1010, 610], [880, 520]),
  },
  {
    name: 'นาหลังบ้าน',
    cropNote: 'ข้าวหอมมะลิ 105',
    kind: 'polygon',
    points: createPoints([20, 10], [150, 0], [160, 85], [30, 100]),
  },
];

export async function seedPlots({ app, userIds }: SeedContext): Promise<void> {
  for (const plot of DEMO_PLOTS) {
    await app.get(PlotsService).createPlot(getItem(userIds, 0), { ...plot, id: randomUUID() });
  }
}

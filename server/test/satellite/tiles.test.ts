import { DAY_MS, MINUTE_MS, SATELLITE_MISS_RATE_LIMIT } from '@dinfa/core';
import sharp from 'sharp';
import { describe, expect, vi } from 'vitest';
import { drawTilePng } from '../../../dev/server/demo-satellite-source';
import { TileCache } from '../../src/satellite/tile-cache';
import { FakeClock } from '../fakes/fake-clock';
import { it } from '../support/fixtures';
import { countStatuses, runConcurrently } from '../support/http-client';

const TIME_MS = Date.parse('2027-01-07T02:00:00Z');
const [RED, GREEN, BLUE, YELLOW] = [
  [200, 0, 0],
  [0, 255, 0],
  [0, 0, 120],
  [255, 255, 0],
];
const DARK_GREY = [76, 76, 76];

function requestTile(server, indexes = '6/49/29') {
  return server.guest.get(`/satellite/tiles/himawari/${TIME_MS}/${indexes}.png`);
}

/** Serves a source tile drawn by `getColor`, and returns a reader of the response's RGBA pixels. */
async function renderTile(server, getColor, indexes?: string) {
  server.satelliteSource.createImage = () => drawTilePng(getColor);
  const { body } = await requestTile(server, indexes);
  const pixels = await sharp(body).ensureAlpha().raw().toBuffer();
  return (column: number, row: number) => {
    const offset = (row * 256 + column) * 4;
    return [...pixels.subarray(offset, offset + 4)];
  };
}

describe('upscaling', () => {
  const drawQuadrants = (column, row) =>
    (row < 128 ? [RED, GREEN] : [BLUE, YELLOW])[column < 128 ? 0 : 1];

  it.for([
    ['7/98/58', 'north-west', RED],
    ['7/99/58', 'north-east', GREEN],
    ['7/98/59', 'south-west', BLUE],
    ['7/99/59', 'south-east', YELLOW],
    ['12/3199/1856', 'north-east', GREEN],
  ])('takes %s from the %s quadrant', async ([indexes, , color], { server }) => {
    const readPixel = await renderTile(server, drawQuadrants, indexes);

    // Palette quantization can shift a channel by a few levels.
    const expectedPixel = [...color, 255].map((level) => expect.closeTo(level, -1));
    expect([readPixel(4, 4), readPixel(251, 251)]).toEqual([expectedPixel, expectedPixel]);
    expect(server.satelliteSource.requestedTiles).toMatchObject([{ z: 6, x: 49, y: 29 }]);
  });

  it('leaves no seam between two tiles of one source tile', async ({ server }) => {
    const readWestPixel = await renderTile(server, drawQuadrants, '11/1583/930');
    const readEastPixel = await renderTile(server, drawQuadrants, '11/1584/930');

    expect(Math.abs(readWestPixel(255, 9)[1] - readEastPixel(0, 9)[1])).toBeLessThan(16);
  });
});

describe('transparency', () => {
  function drawRing(ringColor, centerColumn = 128) {
    return (column, row) => {
      const distance = Math.hypot(column - centerColumn, row - 128);
      return distance > 20 && distance < 30 ? ringColor : DARK_GREY;
    };
  }

  it('keeps a grey storm core opaque, and clears ground of the same grey', async ({ server }) => {
    const readPixel = await renderTile(server, drawRing(RED));

    expect({ core: readPixel(128, 128)[3], ground: readPixel(10, 10)[3] }).toEqual({
      core: 255,
      ground: 0,
    });
  });

  it("keeps a storm core that the tile's edge cuts", async ({ server }) => {
    expect((await renderTile(server, drawRing(RED, 0)))(2, 128)[3]).toBe(255);
  });

  it('clears ground inside a ring of warmer cloud', async ({ server }) => {
    expect((await renderTile(server, drawRing(BLUE)))(128, 128)[3]).toBe(0);
  });

  it('makes light grey cloud translucent', async ({ server }) => {
    expect((await renderTile(server, () => [155, 155, 155]))(9, 9)[3]).toBeCloseTo(128, -1);
  });

  it('clears a greyscale PNG of ground', async ({ server }) => {
    server.satelliteSource.createImage = async () =>
      sharp(await drawTilePng(() => DARK_GREY))
        .toColourspace('b-w')
        .toBuffer();

    const { channels } = await sharp((await requestTile(server)).body).stats();

    expect(channels[3].max).toBe(0);
  });
});

describe('caching', () => {
  it('marks a tile as immutable', async ({ server }) => {
    expect((await requestTile(server)).headers.get('cache-control')).toBe(
      'public, max-age=86400, immutable',
    );
  });

  it('fetches a source tile once for concurrent requests of its parts', async ({ server }) => {
    const responses = await runConcurrently(40, (index) =>
      requestTile(server, `8/${196 + (index % 4)}/116`),
    );

    expect(countStatuses(responses)).toEqual({ 200: 40 });
    expect(server.satelliteSource.requestedTiles).toHaveLength(1);
  });

  it.for([
    ['missing', null, 404],
    ['not an image', Buffer.from('<ExceptionReport/>'), 503],
  ])('serves a tile that was %s a minute earlier', async ([, image, firstStatus], { server }) => {
    vi.spyOn(server.satelliteSource, 'createImage').mockResolvedValueOnce(image);
    const firstResponse = await requestTile(server);

    server.clock.advanceTime(MINUTE_MS);

    expect([firstResponse.status, (await requestTile(server)).status]).toEqual([firstStatus, 200]);
  });

  it('does not ask for a missing tile again at once', async ({ server }) => {
    server.satelliteSource.createImage = async () => null;

    await requestTile(server);
    await requestTile(server);

    expect(server.satelliteSource.requestedTiles).toHaveLength(1);
  });

  it('evicts the least recently used tile at the byte limit', async () => {
    const cache = new TileCache(250_000, new FakeClock());
    const loadedColumns = [];

    for (const x of [0, 1, 2, 1, 0]) {
      await cache.getTile({ layer: 'himawari', timeMs: TIME_MS, z: 6, x, y: 0 }, async () => {
        loadedColumns.push(x);
        return Buffer.alloc(100_000);
      });
    }

    expect(loadedColumns).toEqual([0, 1, 2, 0]);
  });

  it('rate-limits source fetches, and still serves cached tiles', async ({ server }) => {
    await requestTile(server);
    await server.queryRows('update rate_limit_counters set count = $1', [
      SATELLITE_MISS_RATE_LIMIT.maxCount,
    ]);

    const responses = [await requestTile(server, '6/50/29'), await requestTile(server)];

    expect(responses.map(({ status }) => status)).toEqual([429, 200]);
  });
});

it.for([
  ['an unknown layer', `viirs/${TIME_MS}/6/49/29`, 400],
  ['a time between frames', `himawari/${TIME_MS + MINUTE_MS}/6/49/29`, 404],
  ['a time from yesterday', `himawari/${TIME_MS - DAY_MS}/6/49/29`, 404],
  ['a path in the time', 'himawari/..%2Fother/6/49/29', 400],
  ['zoom 13', `himawari/${TIME_MS}/13/0/0`, 400],
  ['x = 2^z', `himawari/${TIME_MS}/6/64/29`, 400],
  ['a negative y', `himawari/${TIME_MS}/6/49/-1`, 400],
])('refuses %s without fetching a tile', async ([, path, expectedStatus], { server }) => {
  const { status } = await server.guest.get(`/satellite/tiles/${path}.png`);

  expect([status, server.satelliteSource.requestedTiles]).toEqual([expectedStatus, []]);
});

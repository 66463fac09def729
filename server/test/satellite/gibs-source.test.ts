import { describe, expect, it } from 'vitest';
import { GibsSource } from '../../src/satellite/gibs-source';
import { startLoopbackServer } from '../support/loopback-server';

const RANGE = {
  startMs: Date.parse('2027-01-06T23:30:00.250Z'),
  endMs: Date.parse('2027-01-07T01:00:00Z'),
};
const BANGKOK_TILE = { layer: 'himawari', timeMs: RANGE.endMs, z: 6, x: 49, y: 29 } as const;
const EXCEPTION_XML =
  '<ExceptionReport><Exception><ExceptionText>Unknown layer</ExceptionText></Exception></ExceptionReport>';

async function startGibs(body: string, status = 200) {
  const { origin, requestUrls } = await startLoopbackServer((_, response) =>
    response.writeHead(status).end(body),
  );
  return { source: new GibsSource({ origin }), requestUrls };
}

function buildDomainsXml(domain: string) {
  return `<Domains><DimensionDomain><Domain>${domain}</Domain></DimensionDomain></Domains>`;
}

describe('listFrameTimes', () => {
  it('requests the range without milliseconds', async () => {
    const { source, requestUrls } = await startGibs(buildDomainsXml(''));

    await source.listFrameTimes('goes-east', RANGE);

    expect(requestUrls[0].pathname).toBe(
      '/wmts/epsg3857/best/1.0.0/GOES-East_ABI_Band13_Clean_Infrared/default/GoogleMapsCompatible_Level6/all/2027-01-06T23:30:00Z--2027-01-07T01:00:00Z.xml',
    );
  });

  it.each([
    [
      'a gap before an instant',
      '2027-01-07T00:10:00Z/2027-01-07T00:20:00Z/PT10M,2027-01-07T00:40:00Z',
      ['00:10', '00:20', '00:40'],
    ],
    ['a bare end date', '2027-01-06T23:50:00Z/2027-01-07/PT10M', ['23:50', '00:00']],
    ['a daily period', '2026-12-01/2027-02-01/P1D', ['00:00']],
    [
      'an interval that starts years before the range',
      '2019-01-01/2027-01-06T23:50:00Z/PT10M',
      ['23:40', '23:50'],
    ],
    ['an empty list', '', []],
  ])('reads %s', async (_, domain, expectedTimes) => {
    const { source } = await startGibs(buildDomainsXml(domain));

    const timesMs = await source.listFrameTimes('himawari', RANGE);

    expect(timesMs.map((timeMs) => new Date(timeMs).toISOString().slice(11, 16))).toEqual(
      expectedTimes,
    );
  });

  it.each([
    ['an XML error with status 200', [EXCEPTION_XML, 200], /Unknown layer/],
    ['an XML error with status 400', [EXCEPTION_XML, 400], /status 400/],
    ['a period of zero', [buildDomainsXml('2027-01-07/2027-01-08/PT0M')], /PT0M/],
  ])('rejects %s', async (_, [body, status], expectedMessage) => {
    const { source } = await startGibs(body, status);

    await expect(source.listFrameTimes('himawari', RANGE)).rejects.toThrow(expectedMessage);
  });
});

describe('fetchTile', () => {
  it('requests z/y/x', async () => {
    const { source, requestUrls } = await startGibs('image');

    await source.fetchTile(BANGKOK_TILE);

    expect(requestUrls[0].pathname).toBe(
      '/wmts/epsg3857/best/Himawari_AHI_Band13_Clean_Infrared/default/2027-01-07T01:00:00Z/GoogleMapsCompatible_Level6/6/29/49.png',
    );
  });

  it('returns null for a missing tile', async () => {
    const { source } = await startGibs(EXCEPTION_XML, 404);

    expect(await source.fetchTile(BANGKOK_TILE)).toBeNull();
  });

  it('times out when GIBS does not answer', async () => {
    const { origin } = await startLoopbackServer(() => {});

    await expect(new GibsSource({ origin, timeoutMs: 20 }).fetchTile(BANGKOK_TILE)).rejects.toThrow(
      /timeout/,
    );
  });
});

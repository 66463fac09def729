import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import {
  createPairingUrl,
  formatReadingsCsv,
  getPm25Band,
  getStationStatus,
  parsePairingUrl,
  stationPairingSchema,
} from '../../src';
import { buildBucket } from './builders';

const PAIRING = { serial: 'AB23CD45EF67', pairingCode: '012345' };

it.for([
  ['2027-01-07T10:30:00.000Z', 'online'],
  ['2027-01-07T10:30:00.001Z', 'stale'],
  ['2027-01-08T10:00:00.000Z', 'stale'],
  ['2027-01-08T10:00:00.001Z', 'offline'],
])('at %s, a station last seen on 7 January at 10:00 is %s', ([now, status]) => {
  expect(getStationStatus(new Date('2027-01-07T10:00:00Z'), new Date(now))).toBe(status);
});

it.for([
  [15.04, 'veryGood'],
  [15.1, 'good'],
  [25.1, 'moderate'],
  [37.5, 'moderate'],
  [37.6, 'unhealthy'],
  [75.1, 'veryUnhealthy'],
])('puts a PM2.5 mean of %f in the band %s', ([meanUgM3, band]) => {
  expect(getPm25Band(meanUgM3)).toBe(band);
});

describe('pairing', () => {
  it('accepts lower case, separators and Thai digits', () => {
    const typedPairing = { serial: ' ab23-cd45 ef67 ', pairingCode: '๐๑๒ ๓๔๕' };

    expect(stationPairingSchema.parse(typedPairing)).toEqual(PAIRING);
  });

  it("reads a label's QR text", () => {
    expect(parsePairingUrl(createPairingUrl(PAIRING))).toEqual(PAIRING);
  });

  it.for([
    'https://example.com/?serial=AB23CD45EF67&pairingCode=012345',
    'dinfa://stations/link?serial=SHORT&pairingCode=012345',
    '',
  ])('refuses the QR text "%s"', (qrText) => {
    expect(parsePairingUrl(qrText)).toBeNull();
  });
});

it('exports values, extremes and local time, with an empty cell for a missing value', () => {
  const values = { rainMm: 0, tempC: -1.5, min: { tempC: -2 }, max: { tempC: 3 } };

  const csv = formatReadingsCsv([buildBucket('2027-01-07T18:00:00.000Z', values)], 'Asia/Bangkok');

  expect(Papa.parse(csv, { header: true }).data).toMatchObject([
    {
      localTime: '2027-01-08 01:00',
      rainMm: '0',
      tempC: '-1.5',
      tempCMin: '-2',
      tempCMax: '3',
      co2Ppm: '',
    },
  ]);
});

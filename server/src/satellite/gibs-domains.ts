import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dinfa/core';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { TimeRange } from './satellite-source';

const PERIOD = /^P(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?)?$/;
const MAX_REPORTED_BODY_LENGTH = 200;

/** Returns 0 for a duration that is not in days, hours and minutes. */
function parsePeriodMs(period: string): number {
  const [, days = 0, hours = 0, minutes = 0] = PERIOD.exec(period) ?? [];
  return Number(days) * DAY_MS + Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
}

/** Expands an instant or an inclusive `start/end/period`. A bare date is midnight UTC. */
function expandInterval(interval: string, range: TimeRange): number[] {
  const [start = '', end = start, period = 'P1D'] = interval.split('/');
  const [startMs, endMs, periodMs] = [Date.parse(start), Date.parse(end), parsePeriodMs(period)];
  if (Number.isNaN(startMs) || Number.isNaN(endMs) || periodMs === 0) {
    throw new Error(`A GIBS interval must be a time or start/end/period, received "${interval}"`);
  }
  const firstIndex = Math.max(0, Math.ceil((range.startMs - startMs) / periodMs));
  const lastIndex = Math.floor((Math.min(endMs, range.endMs) - startMs) / periodMs);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => startMs + (firstIndex + offset) * periodMs,
  );
}

/** Returns the times in a WMTS DescribeDomains response that are within `range`, oldest first. */
export function parseDomainTimes(xml: string, range: TimeRange): number[] {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  const root = parser.parseFromString(xml.trim(), 'text/xml').documentElement;
  if (root?.localName !== 'Domains') {
    const text = root?.textContent?.trim().slice(0, MAX_REPORTED_BODY_LENGTH);
    throw new Error(`GIBS returned ${root?.localName} instead of Domains: ${text}`);
  }
  const intervals = root
    .getElementsByTagName('Domain')
    .item(0)
    ?.textContent?.match(/[^,\s]+/g);
  const timesMs = intervals?.flatMap((interval) => expandInterval(interval, range));
  return [...new Set(timesMs)].sort((a, b) => a - b);
}

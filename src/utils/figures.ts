import type { Part } from '@core/jobs/records';

const formats = new Map<string, Intl.NumberFormat>();

/** English and Chinese write numbers alike, so the language plays no part. */
export function formatNumber(value: number, mostDecimals = 0, leastDecimals = 0): string {
  const key = `${leastDecimals}-${mostDecimals}`;
  // Making a format is slow on Hermes, and a part list needs hundreds.
  const format =
    formats.get(key) ??
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: leastDecimals,
      maximumFractionDigits: mostDecimals,
    });
  formats.set(key, format);
  return format.format(value);
}

/** A figure never parts from its unit at the end of a line. */
const withUnit = (figure: string, unit: string) => `${figure}\u00A0${unit}`;

export const formatMm = (mm: number, decimals = 2) => withUnit(formatNumber(mm, decimals), 'mm');
export const formatPercent = (percent: number) => `${formatNumber(percent, 1, 1)}%`;
export const formatSize = (length: number, width: number) =>
  `${+length.toFixed(1)}×${+width.toFixed(1)}`;

export const formatKg = (kg: number) =>
  withUnit(kg < 0.1 ? formatNumber(kg, 3, 3) : formatNumber(kg, 2, 2), 'kg');

/** A washer would read 0.000 m². */
const formatArea = (mm2: number) =>
  mm2 < 10_000 ? withUnit(formatNumber(mm2), 'mm²') : withUnit(formatNumber(mm2 / 1e6, 3, 3), 'm²');

export const formatBytes = (bytes: number) =>
  bytes < 2 ** 20
    ? withUnit(formatNumber(Math.ceil(bytes / 1024)), 'kB')
    : withUnit(formatNumber(bytes / 2 ** 20, 1), 'MB');

/** Every screen shows a part's three figures through this, so that they read the same. */
export const partFigures = (part: Part) => ({
  perimeter: formatMm(part.perimeter, 0),
  area: formatArea(part.area),
  netWeight: formatKg(part.netWeight),
});

/** Joins the facts that are there into one line. */
export const dotted = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

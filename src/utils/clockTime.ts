/** Reads a time of day as people type it on a number pad: `7:30`, `07.30`, `730` or `7`. */
export function readClockTime(typed: string): { hours: number; minutes: number } | null {
  const match = /^(\d{1,2}?)(?:[:.,\s]?(\d{2}))?$/.exec(typed.normalize('NFKC').trim());
  const hours = Number(match?.[1]);
  const minutes = Number(match?.[2] ?? 0);
  return hours < 24 && minutes < 60 ? { hours, minutes } : null;
}

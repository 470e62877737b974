import { tzOffset } from '@date-fns/tz/tzOffset';
import { format } from 'date-fns/format';
import { shopDay, type Calendar, type Day, type Instant } from '@core/shop/time';

/**
 * Returns the shop's day at `now`, for display. Hermes on iOS rejects some time zone names, and the
 * phone's UTC offset is used then. The day on which work counts is computed only by the server.
 */
export function getShopToday(now: Instant, { timeZone, dayStartHour }: Calendar): Day {
  const isZoneSupported = !Number.isNaN(tzOffset(timeZone, new Date(now)));
  if (isZoneSupported) return shopDay(now, { timeZone, dayStartHour });
  const phoneUtcOffset = format(now, 'xxx');
  return shopDay(now, { timeZone: phoneUtcOffset, dayStartHour });
}

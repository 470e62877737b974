import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { Day, Instant } from '@core/shop/time';
import { i18n } from '@/i18n';

// The patterns are translated strings: date-fns's locales would add a megabyte of bytecode.
export const formatDate = (at: Instant | Date) =>
  format(at, i18n.t(isSameYear(at, Date.now()) ? 'common.dates.day' : 'common.dates.dayAndYear'));

export const formatDay = (day: Day) => formatDate(parseISO(day));
export const formatMonth = (day: Day) => format(parseISO(day), i18n.t('common.dates.month'));
export const formatTime = (at: Instant) => format(at, 'HH:mm');
export const formatSeconds = (at: Instant) => format(at, 'HH:mm:ss');
export const formatDateTime = (at: Instant) => `${formatDate(at)} ${formatTime(at)}`;

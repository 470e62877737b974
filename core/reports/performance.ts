import type { Day, Instant } from '../shop/time';
import { sumBy } from './amounts';
import { figures, percent } from './figures';
import type { Performance } from './results';
import type { Sums } from './rollUps';

type Span = [start: Instant, end: Instant];

/** A reversed report's span is counted 0 times. */
const standing = (counts: Sums<'spanRollUps'>) =>
  Object.entries(counts).flatMap(([name, count]) =>
    count ? [name.split('_').map(Number) as Span] : [],
  );

function unionLength(spans: Span[]): number {
  let length = 0;
  let reached = 0;
  for (const [start, end] of [...spans].sort(([a], [b]) => a - b)) {
    length += Math.max(0, end - Math.max(start, reached));
    reached = Math.max(reached, end);
  }
  return length;
}

/**
 * One person can run two tables, and two cuts that overlap can end on different days. So a day
 * gets the time that its reports add to those of the days before.
 */
function timeByDay(spansByDay: Record<Day, Sums<'spanRollUps'>>): Record<Day, number> {
  const time: Record<Day, number> = {};
  const spans: Span[] = [];
  let counted = 0;
  for (const day of Object.keys(spansByDay).sort()) {
    spans.push(...standing(spansByDay[day]));
    time[day] = unionLength(spans) - counted;
    counted += time[day];
  }
  return time;
}

/** `spans` also holds the month before, whose last cuts may overlap this month's first. */
export function performanceOf(
  work: Record<Day, Sums<'personRollUps'>>,
  spans: Record<Day, Sums<'spanRollUps'>>,
): Performance {
  const time = timeByDay(spans);
  const workDays = Object.keys(work).filter(day => work[day].doneQty || work[day].scrapQty);

  function figuresOf(days: Day[]) {
    const done = sumBy(days, day => work[day].doneQty ?? 0);
    const scrap = sumBy(days, day => work[day].scrapQty ?? 0);
    return figures({
      cutLength: sumBy(days, day => work[day].cutLength ?? 0),
      partCount: done,
      hours: sumBy(days, day => time[day] ?? 0),
      scrapRate: percent(scrap, done + scrap),
    });
  }
  return {
    summary: figuresOf(workDays),
    days: workDays.sort().map(day => ({ day, figures: figuresOf([day]) })),
  };
}

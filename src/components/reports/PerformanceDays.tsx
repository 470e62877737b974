import { useTranslation } from 'react-i18next';
import type { Figure } from '@core/reports/figures';
import { daysOf, monthAround } from '@core/reports/range';
import type { Performance } from '@core/reports/results';
import { dotted, formatDay } from '@/utils';
import { Card, Row, Rows, Tabs } from '../common';
import { DayChart } from './DayChart';
import { formatFigure } from './formatting';

const CHARTED = ['cutLength', 'partCount', 'hours'] as const;
export type Charted = (typeof CHARTED)[number];

interface Props {
  month: string;
  days: Performance['days'];
  charted: Charted;
  onChart(figure: Charted): void;
}

/** A month's work as a bar chart, and the same days in figures. */
export function PerformanceDays({ month, days, charted, onChart }: Props) {
  const { t } = useTranslation();
  const tabs = CHARTED.map(key => ({ key, label: t(`reports.figures.${key}`) }));
  const chartLabel = t('reports.performance.chart', { figure: t(`reports.figures.${charted}`) });
  const values = daysOf(monthAround(month)).map(day => {
    const figures = days.find(worked => worked.day === day)?.figures;
    return figures?.find(({ label }) => label === charted)?.value ?? 0;
  });

  function describeFigure(figure: Figure) {
    const { label, value } = figure;
    if (label === 'partCount') return t('common.pieces', { count: value ?? 0 });
    if (label !== 'scrapRate') return formatFigure(figure);
    return value ? t('reports.performance.scrap', { rate: formatFigure(figure) }) : null;
  }

  return (
    <>
      <Tabs tabs={tabs} selected={charted} onSelect={onChart} />
      <Card title={t(`reports.performance.chartTitles.${charted}`)}>
        <DayChart label={chartLabel} values={values} />
      </Card>
      <Card title={t('reports.performance.byDay')}>
        <Rows>
          {[...days].reverse().map(({ day, figures }) => (
            <Row key={day} title={formatDay(day)} detail={dotted(...figures.map(describeFigure))} />
          ))}
        </Rows>
      </Card>
    </>
  );
}

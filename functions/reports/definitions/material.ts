import type { NestingJob } from '@core/jobs/records';
import { milligrams } from '@core/reports/amounts';
import { figures, percent } from '@core/reports/figures';
import type { ReportRow } from '@core/reports/results';
import type { Condition } from '@core/query';
import { rowsBy, type Definition, type Question } from '../definition';
import { readRange, total, type Entry } from '../entries';
import { readPage } from '../page';

const plateName = (material: string, thickness: number) => `${material} · ${thickness}\u00A0mm`;

function figuresOf(entries: Entry<'plateRollUps'>[]) {
  const plateWeight = total(entries, 'plateWeight');
  const partWeight = total(entries, 'partWeight');
  const utilisation = percent(partWeight, plateWeight);
  return figures({ plates: total(entries, 'plates'), plateWeight, partWeight, utilisation });
}

function readPlates({ range, filters, after }: Question) {
  const where: Condition<'nestingJobs'>[] = [
    ['plateDay', '>=', range.from],
    ['plateDay', '<=', range.to],
  ];
  if (filters.workshopId) where.push(['assignedWorkshopId', '==', filters.workshopId]);
  return readPage(
    { from: 'nestingJobs', where, order: ['plateDay', 'jobNo'], direction: 'desc' },
    after,
  );
}

const plateRow = (job: NestingJob): ReportRow => ({
  tab: 'plate',
  id: job.id,
  name: job.jobNo,
  details: [plateName(job.plateMaterial, job.nominalThickness), job.plate?.plateId ?? ''],
  ...(job.plateDay && { date: { label: 'cut', day: job.plateDay } }),
  figures: figures({
    plateWeight: milligrams(job.plateWeight),
    partWeight: milligrams(job.netWeight),
    utilisation: job.utilisation,
  }),
});

export const material: Definition = async question => {
  const [entries, plates] = await Promise.all([
    readRange('plateRollUps', question.range, question.filters),
    readPlates(question),
  ]);
  const nameOf = ({ subject }: Entry<'plateRollUps'>) =>
    plateName(subject.material, subject.thickness);
  return {
    summary: figuresOf(entries),
    rows: [...rowsBy('material', entries, nameOf, figuresOf), ...plates.records.map(plateRow)],
    next: plates.next,
  };
};

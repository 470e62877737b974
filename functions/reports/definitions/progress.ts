import { sumBy } from '@core/reports/amounts';
import { figures, percent } from '@core/reports/figures';
import { endSoFar, toDate } from '@core/reports/range';
import type { ReportRow, RowStatus } from '@core/reports/results';
import type { Project } from '@core/shop/records';
import type { Day } from '@core/shop/time';
import { store } from '../../store';
import type { Definition } from '../definition';
import { readRange, total } from '../entries';
import { perProject, projectRow, readProjects } from '../projects';

interface Weights {
  project: Project;
  required: number | null;
  cut: number;
  finished: number;
}

/** One project's surplus does not make up for another's shortfall. */
const shareOf = (lines: Weights[], stage: 'cut' | 'finished') =>
  percent(
    sumBy(lines, line => Math.min(line[stage], line.required ?? 0)),
    sumBy(lines, line => line.required ?? 0),
  );

const sharesOf = (lines: Weights[]) => ({
  cutShare: shareOf(lines, 'cut'),
  finishedShare: shareOf(lines, 'finished'),
});

function statusOf({ project: { dueDay }, required, finished }: Weights, day: Day): RowStatus {
  if (required && finished >= required) return 'finished';
  return dueDay && dueDay < day ? 'overdue' : 'underWay';
}

function rowOf(line: Weights, day: Day): ReportRow {
  const { project, required, cut, finished } = line;
  const amounts = { required, cutWeight: cut, finishedWeight: finished, ...sharesOf([line]) };
  return {
    ...projectRow(project, figures(amounts)),
    ...(project.dueDay && { date: { label: 'due', day: project.dueDay } }),
    status: statusOf(line, day),
  };
}

export const progress: Definition = async ({ range, filters, today }) => {
  const [projects, requiredWeights, cutOf, storedOf] = await Promise.all([
    readProjects(filters),
    store.list({ from: 'requiredWeights' }),
    readRange('projectRollUps', toDate(range), filters).then(perProject),
    readRange('storeRollUps', toDate(range), filters).then(perProject),
  ]);
  const active = projects.filter(project => project.active);
  const lines = active.map<Weights>(project => ({
    project,
    required: requiredWeights.find(({ id }) => id === project.id)?.weight || null,
    cut: total(cutOf(project), 'doneWeight') - total(cutOf(project), 'lostWeight'),
    finished: total(storedOf(project), 'finishedWeight') - total(storedOf(project), 'lostWeight'),
  }));
  const rows = lines.map(line => rowOf(line, endSoFar(range, today)));
  const overdue = rows.filter(row => row.status === 'overdue').length;
  return {
    summary: figures({ activeProjects: lines.length, ...sharesOf(lines), overdue }),
    rows,
    missing: { what: 'required', projects: lines.filter(line => !line.required).length },
  };
};

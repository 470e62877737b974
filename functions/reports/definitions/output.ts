import { sumBy, sumOfSet } from '@core/reports/amounts';
import { figures, worth } from '@core/reports/figures';
import { store } from '../../store';
import { rowsBy, type Definition } from '../definition';
import { readRange, total } from '../entries';
import { perProject, projectRow, readProjects } from '../projects';

const figuresOf = (lines: { weight: number; pieces: number; value: number | null }[]) =>
  figures({
    weight: sumBy(lines, line => line.weight),
    pieces: sumBy(lines, line => line.pieces),
    value: sumOfSet(lines, line => line.value),
  });

export const output: Definition = async ({ range, filters }) => {
  const [projects, cutOf, rates] = await Promise.all([
    readProjects(filters),
    readRange('projectRollUps', range, filters).then(perProject),
    store.list({ from: 'rates' }),
  ]);
  const lines = projects.flatMap(project => {
    const pieces = total(cutOf(project), 'doneQty');
    if (pieces === 0) return [];
    const weight = total(cutOf(project), 'doneWeight');
    const rate = rates.find(({ id }) => id === project.id);
    return [{ project, weight, pieces, value: rate ? worth(weight, rate.perTonne) : null }];
  });
  return {
    summary: figuresOf(lines),
    rows: [
      ...lines.map(line => projectRow(line.project, figuresOf([line]))),
      ...rowsBy('subcontractor', lines, line => line.project.subcontractor, figuresOf),
    ],
    missing: { what: 'rate', projects: lines.filter(line => line.value === null).length },
  };
};

import { groupByName } from '@core/reports/amounts';
import type { Figure } from '@core/reports/figures';
import type { ReportFilters, ReportRow } from '@core/reports/results';
import type { Project } from '@core/shop/records';
import { store } from '../store';
import { byName } from './definition';

export async function readProjects({ projectId }: ReportFilters): Promise<Project[]> {
  if (projectId) return store.needAll('projects', [projectId]);
  const projects = await store.list({ from: 'projects' });
  return projects.sort((a, b) => byName({ name: a.shortName }, { name: b.shortName }));
}

/** Sorts entries by project once, and returns the function that gives a project's. */
export function perProject<Item extends { subject: { projectId: string } }>(entries: Item[]) {
  const groups = groupByName(entries, entry => entry.subject.projectId);
  const byId = new Map(groups.map(({ name, members }) => [name, members]));
  return (project: Project) => byId.get(project.id) ?? [];
}

export const projectRow = ({ id, shortName }: Project, figures: Figure[]): ReportRow => ({
  tab: 'project',
  id,
  name: shortName,
  figures,
});

import { MACHINE_TYPES, type Machine, type MachineType } from '@core/dispatch/records';
import { idFor, store } from '@functions/store';
import { InputError, quoted } from '../csv';
import type { JobRequest } from './request';

/** Returns the record with this `code` or, without one, all active records. Never empty. */
async function findCandidates<Kind extends 'project' | 'workshop'>(kind: Kind, code?: string) {
  const from = `${kind}s` as const;
  const record = code ? await store.get(from, idFor(from, code)) : null;
  if (record) return [record];

  const records = (await store.list({ from })).filter(each => !('active' in each) || each.active);
  if (records.length === 0) {
    throw new InputError(`There is no ${kind} yet. Add one with "office import ${from}".`);
  }
  if (code) {
    throw new InputError(
      `There is no ${kind} ${quoted(code)}. ${describeRecordChoice(kind, records)}`,
    );
  }
  return records;
}

const describeChoice = (flag: string, choices: readonly string[]) =>
  [`Give --${flag} as one of:`, ...choices.toSorted()].join('\n  ');

const describeRecordChoice = (flag: string, records: { code: string; name: string }[]) =>
  describeChoice(
    flag,
    records.map(({ code, name }) => `${code}  ${name}`),
  );

const listMachineTypes = (machines: Machine[]) => [...new Set(machines.map(({ type }) => type))];

/**
 * Resolves a job's project, workshop and machine type. Each may be omitted only where there is one
 * candidate, because a job never changes. One `InputError` lists all the flags that are missing.
 */
export async function resolveDestination(request: JobRequest, knownType?: MachineType) {
  const [projects, allWorkshops, machines] = await Promise.all([
    findCandidates('project', request.project),
    findCandidates('workshop', request.workshop),
    store.list({ from: 'machines' }),
  ]);
  const getTypesIn = (...workshops: { id: string }[]) =>
    listMachineTypes(
      machines.filter(machine => workshops.some(({ id }) => id === machine.workshopId)),
    );

  const equipped = allWorkshops.filter(each => knownType && getTypesIn(each).includes(knownType));
  const workshops = equipped.length > 0 ? equipped : allWorkshops;
  const types = knownType ? [knownType] : getTypesIn(...workshops);

  const missingFlags = [
    projects.length > 1 && describeRecordChoice('project', projects),
    workshops.length > 1 && describeRecordChoice('workshop', workshops),
    types.length !== 1 && describeChoice('machine-type', types.length > 0 ? types : MACHINE_TYPES),
  ].filter(Boolean);
  if (missingFlags.length > 0) throw new InputError(missingFlags.join('\n'));

  const [project] = projects;
  const [workshop] = workshops;
  const [machineType] = types;
  const warnings = getTypesIn(workshop).includes(machineType)
    ? []
    : [`${workshop.name} has no ${machineType} machine to send the job to.`];
  return { project, workshop, machineType, warnings };
}

import { MACHINE_TYPES, type MachineType } from '@core/dispatch/records';
import type { Workshop } from '@core/shop/records';
import { idFor, store } from '@functions/store';
import { InputError, quoted } from '../csv';

/** The project or workshop with this code or, with no code, the only one. */
export async function choose<Kind extends 'project' | 'workshop'>(kind: Kind, code?: string) {
  const from = `${kind}s` as const;
  const named = code ? await store.get(from, idFor(from, code)) : null;
  if (named) return named;

  const all = (await store.list({ from })).filter(one => !('active' in one) || one.active);
  if (!code && all.length === 1) return all[0];
  if (all.length === 0)
    throw new InputError(`There is no ${kind} yet. Add one with "office import ${from}".`);
  const problem = code ? `There is no ${kind} ${quoted(code)}.` : `The shop has several ${from}.`;
  const codes = all.map(one => one.code).sort();
  throw new InputError(`${problem} Give --${kind} as one of ${codes.join(', ')}.`);
}

/** Never a default: a program for one process ruins a plate on another. */
export async function chooseMachineType(workshop: Workshop, named?: MachineType) {
  const machines = await store.list({
    from: 'machines',
    where: [['workshopId', '==', workshop.id]],
  });
  const present = [...new Set(machines.map(machine => machine.type))];
  if (!named && present.length !== 1) {
    throw new InputError(`Give --machine-type as one of ${MACHINE_TYPES.join(', ')}.`);
  }
  const machineType = named ?? present[0];
  const lacking = `${workshop.name} has no ${machineType} machine to send the job to.`;
  return { machineType, warnings: present.includes(machineType) ? [] : [lacking] };
}

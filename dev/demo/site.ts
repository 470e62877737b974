import type { Instant } from '@core/shop/time';
import { CALENDAR } from './calendar';
import { GATEWAYS } from './cast';
import { load } from './load';

const COMPANY = {
  name: 'Eastbank Steel Structures',
  ...CALENDAR,
  currency: 'CNY',
  processSteps: 'Grinding, Drilling, Bending, Welding, Assembly, Painting',
};

const WORKSHOPS = [
  { code: 'W1', name: 'Plate Shop' },
  { code: 'W2', name: 'Heavy Plate Shop' },
];

const STATIONS = [
  { code: 'CUT-1', name: 'Cutting Bay', kind: 'cutting', workshop: 'W1' },
  { code: 'WELD-1', name: 'Welding Line 1', kind: 'process', workshop: 'W1' },
  { code: 'ASM-1', name: 'Assembly', kind: 'process', workshop: 'W1' },
  { code: 'STORE', name: 'Finished Goods Store', kind: 'store', workshop: 'W1' },
  { code: 'CUT-2', name: 'Heavy Cutting Bay', kind: 'cutting', workshop: 'W2' },
  { code: 'WELD-2', name: 'Welding Line 2', kind: 'process', workshop: 'W2' },
];

/** By the letters that a machine's code starts with. */
const MODELS: Record<string, object> = {
  PL: { type: 'plasma', control: 'LinuxCNC', fileExtension: 'ngc', fileNameLength: 32 },
  FL: { type: 'flame', control: 'Fangling F2300', fileExtension: 'CNC', fileNameLength: 12 },
  LS: { type: 'laser', control: 'Beckhoff TwinCAT', fileExtension: 'NC', fileNameLength: 32 },
};

const MACHINES = GATEWAYS.flatMap(({ workshop, machineCodes }) =>
  machineCodes.map(code => ({ code, workshop, ...MODELS[code.slice(0, 2)] })),
);

export async function loadSite(now: Instant) {
  await load('company', [COMPANY], now);
  await load('workshops', WORKSHOPS, now);
  await Promise.all([load('stations', STATIONS, now), load('machines', MACHINES, now)]);
}

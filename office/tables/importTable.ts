import type { Clock } from '@core/shop/time';
import { importAttendance } from './attendance';
import { importCompany } from './company';
import { importEmployees } from './employees';
import type { Importer, Kind } from './kinds';
import { importMachines } from './machines';
import { importProjects } from './projects';
import { importBudgets, importMoneyEntries, importRequiredParts } from './reportSources';
import { importStations } from './stations';
import { importUsers } from './users';
import { importWorkshops } from './workshops';

const importers: Record<Kind, Importer> = {
  company: importCompany,
  workshops: importWorkshops,
  stations: importStations,
  machines: importMachines,
  employees: importEmployees,
  users: importUsers,
  projects: importProjects,
  'required-parts': importRequiredParts,
  budgets: importBudgets,
  'money-entries': importMoneyEntries,
  attendance: importAttendance,
};

/** Adds and updates records from a CSV file. The same file again changes nothing. */
export const importTable = (kind: Kind, bytes: Uint8Array, clock: Clock = Date.now) =>
  importers[kind](bytes, clock);

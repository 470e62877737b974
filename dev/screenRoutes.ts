export interface Tap {
  role: 'button' | 'tab';
  name: RegExp;
}

export interface ScreenRoute {
  screenName: string;
  /** The taps that lead from Home to the screen. */
  taps: Tap[];
  /** Text that the screen shows only once its data has loaded. */
  readyText: RegExp;
}

const tapButton = (name: RegExp): Tap => ({ role: 'button', name });
const tapTab = (name: RegExp): Tap => ({ role: 'tab', name });

const JOBS = tapButton(/Nesting Jobs/);
const NEXT_JOB = tapButton(/Next on the table/);
const ME = tapTab(/^Me$/);
const APPROVALS = tapButton(/Approvals/);
const PART_ISSUE = tapButton(/Part Issue/);
const SLIPS_SENT = tapTab(/Slips sent/);
const PART_RECEIPT = tapButton(/Part Receipt/);
const PART_QUERY = tapButton(/Part Query/);
const PROCESS_REPORT = tapButton(/Process Report/);
const INSPECTION = tapButton(/Quality Inspection/);
const PART = [PROCESS_REPORT, tapButton(/^AP-526/), tapButton(/View part/)];

const defineRoute = (screenName: string, taps: Tap[], readyText: RegExp): ScreenRoute => ({
  screenName,
  taps,
  readyText,
});

const REPORT_TILES = [
  'Material',
  'Production',
  'Output',
  'Cost',
  'Budget',
  'Financial',
  'Finished',
  'Progress',
  'Workforce',
];

/** Every signed-in screen of the demo shop, as the account with all roles reaches it. */
export const SCREEN_ROUTES = [
  defineRoute('Home', [], /Next on the table/),
  defineRoute('Nesting Jobs', [JOBS], /^N-0413$/),
  defineRoute('Job', [NEXT_JOB], /^Utilisation$/),
  defineRoute('Drawing', [NEXT_JOB, tapButton(/Open the drawing/)], /^Cut path$/),
  defineRoute('Data transfer', [NEXT_JOB, tapButton(/^Confirm data transfer:/)], /^Heat number$/),
  defineRoute(
    'Send to machine',
    [JOBS, tapButton(/^N-0413/), tapButton(/^Send to machine:/)],
    /^LS-1/,
  ),
  defineRoute('Report cut', [JOBS, tapButton(/^N-0414/), tapButton(/^Report cut:/)], /^Planned \d/),
  defineRoute('Part Issue', [PART_ISSUE], /^All \d/),
  defineRoute('Slips sent', [PART_ISSUE, SLIPS_SENT], /^TS-\d/),
  defineRoute('Slip', [PART_ISSUE, SLIPS_SENT, tapButton(/Withdrawn/)], /^Issued from/),
  defineRoute('Part Receipt', [PART_RECEIPT], /^TS-\d/),
  defineRoute('Slips signed', [PART_RECEIPT, tapTab(/^Signed/)], /^Received$/),
  defineRoute('Receipt form', [PART_RECEIPT, tapButton(/^TS-\d/)], /^Accept all$/),
  defineRoute('Part Query', [PART_QUERY], /m²/),
  defineRoute('Part', PART, /^Cut in N-/),
  defineRoute('Part drawing', [...PART, tapButton(/Open the drawing/)], /^Measure$/),
  defineRoute('Process Report', [PROCESS_REPORT], /^AP-526$/),
  defineRoute('Process form', [PROCESS_REPORT, tapButton(/^AP-526/)], /^Step$/),
  defineRoute('Quality Inspection', [INSPECTION], /\d to inspect/),
  defineRoute('Inspection form', [INSPECTION, tapButton(/\d to inspect/)], /^Rework$/),
  defineRoute('Approvals', [APPROVALS], /^AP-\d/),
  defineRoute('Approval', [APPROVALS, tapButton(/AP-\d/)], /^Submitted by/),
  defineRoute('New request', [APPROVALS, tapButton(/New request/)], /^Approver$/),
  defineRoute('My Performance', [tapButton(/My Performance/)], /^Scrap rate/),
  defineRoute('Report Management', [tapButton(/Report Management/)], /^Cost report$/),
  ...REPORT_TILES.map(tile =>
    defineRoute(`${tile} report`, [tapButton(new RegExp(`^${tile}$`))], /^Updated /),
  ),
  defineRoute('Employee Info', [tapTab(/^Employees$/)], /^(On|Off) duty$/),
  defineRoute('Personal Centre', [ME], /^Employee number$/),
  defineRoute('Settings', [ME, tapButton(/^Settings$/)], /^Default machine$/),
  defineRoute('Offline Data', [ME, tapButton(/^Offline Data/)], /^Jobs on this phone$/),
];

import { Command, Option } from 'commander';
import { MACHINE_TYPES } from '@core/dispatch/records';
import { MM_PER_UNIT } from '../nest/nest';
import { DIALECTS } from '../nest/program/dialects';
import type { ProgramOptions } from '../nest/program/readProgram';
import * as flags from './flags';
import { inspect } from './inspect';
import type { JobRequest } from './request';
import { describeImport, describeInspection } from './summary';

type ImportFlags = Omit<JobRequest, 'program' | 'drawing'> &
  Partial<Record<'drawing' | 'parts' | 'job' | 'due', string>>;

const withReadingOptions = (command: Command) =>
  command
    .addOption(
      new Option('--units <unit>', 'of the DXF, and of a program that states none').choices(
        Object.keys(MM_PER_UNIT),
      ),
    )
    .addOption(
      new Option('--dialect <name>', 'of the program (default: iso)').choices(
        Object.keys(DIALECTS),
      ),
    )
    .option('--torch <on/off>', "M codes in place of the dialect's, as M20/M21", flags.torchFlag);

export const importJobCommand = withReadingOptions(
  new Command('import-job')
    .description('make a nesting job from a cutting program')
    .argument('<program>', 'the file that goes to the machine')
    .option('--material <grade>', 'of the plate, as S355J2')
    .option('--thickness <mm>', 'of the plate', flags.thicknessFlag)
    .option('--plate <size>', 'in mm, as 3000x1500', flags.parsePlateSize)
    .option('--drawing <file>', 'the nest as DXF, PNG or JPEG')
    .option('--parts <file>', 'the part list as CSV')
    .option('--job <number>', "(default: the program's file name)")
    .option('--project <code>', '(default: the only one)')
    .option('--workshop <code>', '(default: the only one)')
    .addOption(
      new Option('--machine-type <type>', 'where program and workshop leave it open').choices(
        MACHINE_TYPES,
      ),
    )
    .option('--control <name>', 'the control that the program was written for')
    .option('--due <date>', 'as 2027-01-31', flags.dayFlag)
    .option('--plates <count>', 'make a job for each plate of a repeated nest', flags.platesFlag)
    .option('--kerf <mm>', 'the width of the cut', flags.kerfFlag)
    .option('--density <kg/m³>', '(default: by the material)', flags.densityFlag)
    .option('--dry-run', 'print what would be imported, and write nothing'),
).action(async (program: string, { drawing, parts, job, due, ...rest }: ImportFlags) => {
  const request = {
    ...rest,
    program: flags.openFile(program),
    drawing: drawing === undefined ? undefined : flags.openFile(drawing),
    partList: parts === undefined ? undefined : flags.openFile(parts),
    jobNo: job,
    dueDay: due,
  };
  // Loaded here, so that `inspect` starts without the Admin SDK.
  const { importJob } = await import('./importJob');
  console.log(describeImport(await importJob(request, Date.now), rest.dryRun));
});

export const inspectCommand = withReadingOptions(
  new Command('inspect')
    .description('show what is read from a DXF file or a program; needs no Firebase')
    .argument('<file>')
    .option('--json', 'print the figures as JSON'),
).action((file: string, options: ProgramOptions & { json?: true }) => {
  const found = inspect(flags.openFile(file), options);
  console.log(options.json ? JSON.stringify(found, null, 2) : describeInspection(found));
});

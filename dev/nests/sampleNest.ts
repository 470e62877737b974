import type { MachineType } from '@core/dispatch/records';
import type { Layout } from './layout';
import { writeDxf } from './writeDxf';
import { writeProgram, type ProgramHeading } from './writeProgram';

interface Heading extends ProgramHeading {
  machineType: MachineType;
}

/** A nest as CAM hands it over. Spread into an import request, it lacks only project and workshop. */
export function sampleNest(heading: Heading, layout: Layout) {
  return {
    ...heading,
    ...layout,
    program: { name: `${heading.jobNo}.nc`, bytes: Buffer.from(writeProgram(layout, heading)) },
    drawing: { name: `${heading.jobNo}.dxf`, bytes: Buffer.from(writeDxf(layout)) },
  };
}

export type SampleNest = ReturnType<typeof sampleNest>;

import { randomUUID } from 'node:crypto';
import { idFor } from '@functions/store';
import type { DemoCalendar } from './calendar';
import { closeJob, confirmPlate, dispatch, reportCut } from './cutting';
import { inspect, sendToStore, sendToWelding, signAtStore, signAtWelding, weld } from './flow';
import type { BookedJob } from './jobs';
import { STAGES, type Stage } from './schedule';
import type { Casting, Story } from './story';

/** What brings a job to each stage. */
const STEPS: Record<Stage, (story: Story) => Promise<unknown>> = {
  assigned: async () => {},
  confirmed: confirmPlate,
  dispatched: dispatch,
  cut: reportCut,
  sentToWelding: sendToWelding,
  atWelding: signAtWelding,
  welded: weld,
  inspected: inspect,
  sentToStore: sendToStore,
  stored: signAtStore,
  closed: closeJob,
};

const stations = (cutting: string, welding: string) => ({
  cutting: idFor('stations', cutting),
  welding: idFor('stations', welding),
  assembly: idFor('stations', 'ASM-1'),
  store: idFor('stations', 'STORE'),
});

const WORKSHOPS: Record<string, Pick<Story, 'crew' | 'stations'>> = {
  [idFor('workshops', 'W1')]: {
    crew: { gateway: 'gateway.w1', welder: 'receiver', supervisor: 'supervisor' },
    stations: stations('CUT-1', 'WELD-1'),
  },
  [idFor('workshops', 'W2')]: {
    crew: { gateway: 'gateway.w2', welder: 'chen.zhiqiang', supervisor: 'zhang.wei' },
    stations: stations('CUT-2', 'WELD-2'),
  },
};

/** One call after another: transactions that collide cost the emulator seconds. */
export async function workJobs(jobs: BookedJob[], as: Casting, calendar: DemoCalendar) {
  for (const [at, booked] of jobs.entries()) {
    // So that no two days run to the same minute.
    const pace = 1 - ((at * 7) % 13) / 100;
    const story: Story = {
      ...booked,
      ...WORKSHOPS[booked.job.assignedWorkshopId],
      as,
      during: share => calendar.during(Math.min(booked.day, 0), share * pace),
      slips: { toWelding: randomUUID(), toStore: randomUUID() },
    };
    for (const stage of STAGES.slice(0, STAGES.indexOf(booked.reaches) + 1))
      await STEPS[stage](story);
  }
}

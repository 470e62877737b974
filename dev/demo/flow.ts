import { randomUUID } from 'node:crypto';
import { cutLines } from './cutting';
import type { Story } from './story';

type Lines = { partId: string; qty: number }[];

const STEP = 'Welding';

/** Whatever goes wrong, goes wrong with a job's first part. */
const lessOfFirst = ([first, ...others]: Lines, qty: number) => [
  { ...first, qty: first.qty - qty },
  ...others,
];
const accepting = (lines: Lines) => lines.map(({ partId, qty }) => ({ partId, acceptedQty: qty }));

const cut = (story: Story) =>
  cutLines(story).map(({ partId, doneQty }) => ({ partId, qty: doneQty }));
const arrived = (story: Story) =>
  lessOfFirst(cut(story), story.twists.includes('slipShort') ? 2 : 0);
const badWelds = (story: Story) => (story.twists.includes('badWelds') ? 1 : 0);
const finished = (story: Story) => lessOfFirst(arrived(story), badWelds(story));
const welded = (story: Story) => arrived(story).slice(0, 2);

export async function sendToWelding(story: Story) {
  const { as, operator, during, stations, slips } = story;
  const load = { fromStationId: stations.cutting, lines: cut(story) };
  if (story.twists.includes('slipWithdrawn')) {
    const slipId = randomUUID();
    await as(operator, during(0.52)).call('issueParts', {
      ...load,
      id: slipId,
      toStationId: stations.assembly,
    });
    await as(operator, during(0.53)).call('withdrawSlip', { id: randomUUID(), slipId });
  }
  await as(operator, during(0.55)).call('issueParts', {
    ...load,
    id: slips.toWelding,
    toStationId: stations.welding,
  });
}

export function signAtWelding(story: Story) {
  const isRejected = story.twists.includes('slipRejected');
  return story.as(story.crew.welder, story.during(0.58)).call('receiveParts', {
    id: randomUUID(),
    slipId: story.slips.toWelding,
    lines: accepting(arrived(story).map(line => (isRejected ? { ...line, qty: 0 } : line))),
    rejectReason: isRejected ? 'Edges are not deburred' : null,
  });
}

export async function weld(story: Story) {
  const reportedAt = story.during(0.8);
  const { call, user } = story.as(story.crew.welder, reportedAt);
  for (const line of welded(story)) {
    await call('submitProcessReport', {
      id: randomUUID(),
      authorId: user.id,
      ...line,
      step: STEP,
      reportedAt,
    });
  }
}

export async function inspect(story: Story) {
  const inspectedAt = story.during(0.86);
  const { call, user } = story.as('inspector', inspectedAt);
  for (const [at, { partId, qty }] of welded(story).entries()) {
    const scrapQty = at === 0 ? badWelds(story) : 0;
    const reworkQty = story.reaches === 'inspected' ? scrapQty : 0;
    await call('submitInspection', {
      id: randomUUID(),
      authorId: user.id,
      partId,
      step: STEP,
      passQty: qty - reworkQty - scrapQty,
      reworkQty,
      scrapQty,
      scrapStationId: scrapQty ? story.stations.welding : null,
      note: scrapQty ? 'Porosity and undercut along the fillet' : null,
      inspectedAt,
    });
  }
}

export const sendToStore = (story: Story) =>
  story.as(story.crew.welder, story.during(0.9)).call('issueParts', {
    id: story.slips.toStore,
    fromStationId: story.stations.welding,
    toStationId: story.stations.store,
    lines: finished(story),
  });

export const signAtStore = (story: Story) =>
  story.as('storekeeper', story.during(0.94)).call('receiveParts', {
    id: randomUUID(),
    slipId: story.slips.toStore,
    lines: accepting(finished(story)),
  });

import { layOut } from '@dev/nests/layout';
import { sampleNest } from '@dev/nests/sampleNest';
import { store } from '@functions/store';
import { aFlow } from '../../support/flow';
import { aNest, expect } from '../fixtures';

/** 1000 × 500 mm: a perimeter of 3 m and an area of 0.5 m². */
const RECTANGLE_PROFILE = {
  outline: {
    closed: true,
    vertices: [
      { x: 0, y: 0, bulge: 0 },
      { x: 1000, y: 0, bulge: 0 },
      { x: 1000, y: 500, bulge: 0 },
      { x: 0, y: 500, bulge: 0 },
    ],
  },
  holes: [],
  label: { x: 500, y: 250 },
};

/**
 * Imports a job of 10 pieces of one part, and confirms its plate. Searches span the company, so
 * `partNo` and `heatNo` are unique to `shop`.
 */
export async function createJob(shop) {
  const partNo = `WB-${shop.tag}-1`;
  const heatNo = `H${shop.tag}7`;
  const nest = sampleNest(
    {
      jobNo: `N-${shop.tag}`,
      material: 'S355J2',
      thickness: 10,
      machineType: 'plasma',
      dialect: 'iso',
    },
    layOut({ length: 6000, width: 1500 }, [{ partNo, profile: RECTANGLE_PROFILE, most: 10 }]),
  );
  const { job, parts } = await aNest(shop, nest);
  return { job, part: parts[0], heatNo, flow: await aFlow(shop, { job, parts }, heatNo) };
}

/** The job of `createJob`, cut and on an unsigned slip to the welding station. */
export async function createIssuedSlip(shop) {
  const { flow, part } = await createJob(shop);
  await flow.cut([10]);
  return { flow, part, slip: await flow.issue([10]) };
}

/** The job of `createJob`, with all 10 pieces at the welding station. */
export async function createWeldingStock(shop) {
  const { flow, part, slip } = await createIssuedSlip(shop);
  await flow.receive(slip, [10]);
  return { flow, part };
}

export const tapCard = (phone, title) => phone.tap(new RegExp(`^${title}`));

export async function searchAndOpenPart(phone, part) {
  await phone.field('Part number').fill(part.partNo);
  await expect(phone.button(/^[A-Z]{2}-/)).toHaveCount(1);
  await tapCard(phone, part.partNo);
}

export const listPartRecords = (collection, part) =>
  store.list({ from: collection, where: [['partId', '==', part.id]] });

import { randomUUID } from 'node:crypto';
import { jobParts } from '@core/collections';
import { decodeDrawing } from '@core/drawing/codec';
import { readMedia, store } from '@functions/store';
import { firestore } from '@functions/store/admin';
import { importJob } from '@office/jobs/importJob';
import { aShop } from '../../support/shop';
import {
  createDxf,
  createFile,
  createOpenRectangle,
  createProgram,
  createRectangle,
  createRectangleCut,
  OPAQUE_PROGRAM,
  STOCK,
  UNIT_CODES,
} from '../../unit/nest/fixtures';

const PIXEL_PNG = createFile(
  'nest.png',
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==',
    'base64',
  ),
);

/** Two pieces of part A-1, each `length` × 100 mm. */
const createPairProgram = (length = 200) =>
  createProgram([
    '(Part: A-1)',
    createRectangleCut(10, 10, length, 100),
    createRectangleCut(10, 150, length, 100),
  ]);

const PAIR_OUTLINES = [createRectangle(10, 10, 200, 100), createRectangle(10, 150, 200, 100)];

const createPartList = csv => createFile('parts.csv', csv);
const createJobNo = () => `N-${randomUUID().slice(0, 8)}`;

let shop;
beforeEach(async () => {
  shop = await aShop();
});

const runImport = request =>
  importJob(
    {
      ...STOCK,
      program: createPairProgram(),
      jobNo: createJobNo(),
      project: shop.project.code,
      workshop: shop.workshop.code,
      machineType: 'plasma',
      ...request,
    },
    Date.now,
  );

/** The path and update time of every document that an import can write. */
async function snapshotStore() {
  const results = await Promise.all(
    ['nestingJobs', 'parts', 'media', 'chunks'].map(name =>
      firestore().collectionGroup(name).select().get(),
    ),
  );
  return results.flatMap(({ docs }) => docs.map(doc => [doc.ref.path, doc.updateTime.valueOf()]));
}

async function expectRefusalWithoutWrites(request, expectedMessage) {
  const before = await snapshotStore();
  await expect(runImport(request)).rejects.toMatchObject({
    name: 'InputError',
    message: expect.stringMatching(expectedMessage),
  });
  expect(await snapshotStore()).toEqual(before);
}

describe('a program alone', () => {
  test('creates an assigned job with its figures', async () => {
    const { jobs } = await runImport();
    expect(await store.get('nestingJobs', jobs[0].id)).toMatchObject({
      status: 'assigned',
      assignedWorkshopId: shop.workshop.id,
      projectId: shop.project.id,
      plannedQty: 2,
      plateWeight: 39.25,
      netWeight: 3.14,
      utilisation: 8,
    });
  });

  test('creates a line and a part record for each part number', async () => {
    const { jobs } = await runImport();
    const lines = await store.list({ from: jobParts(jobs[0].id) });
    expect(lines).toMatchObject([{ partNo: 'A-1', plannedQty: 2, cutQty: 0 }]);
    expect(await store.get('parts', lines[0].partId)).toMatchObject({
      length: 200,
      width: 100,
      perimeter: 600,
      area: 20_000,
      netWeight: 1.57,
    });
  });

  test('stores the program byte for byte', async () => {
    const program = createFile(
      'a.nc',
      Buffer.concat([Buffer.from('(Träger)\r\n', 'latin1'), createPairProgram().bytes]),
    );
    const { jobs } = await runImport({ program });
    expect(await readMedia(jobs[0].programKey)).toEqual(program.bytes);
  });

  test('stores a drawing of the nest and of each part', async () => {
    const { jobs, parts } = await runImport();
    expect(decodeDrawing(await readMedia(jobs[0].drawingKey)).pieces).toHaveLength(2);
    expect(decodeDrawing(await readMedia(parts[0].part.drawingKey)).pieces).toHaveLength(1);
  });

  test('takes the density from the material', async () => {
    const { parts } = await runImport({ material: 'AlMg3' });
    expect(parts[0].part.netWeight).toBe(0.54);
  });

  test('subtracts a given kerf from a path that CAM has offset', async () => {
    const { parts } = await runImport({ kerf: 2 });
    expect(parts[0].part).toMatchObject({ length: 198, width: 98 });
  });

  test('accepts a nest that exceeds its plate by 0.5 mm and a kerf', async () => {
    const { added } = await runImport({ program: createPairProgram(1001.5), kerf: 1 });
    expect(added).toHaveLength(1);
  });

  test.each([
    ['(THICKNESS: 12)', 'a thickness of 12 mm'],
    ['(Process: Laser)', 'laser, not plasma'],
  ])('warns when the comment %s contradicts the flags', async (comment, expectedText) => {
    const { warnings } = await runImport({
      program: createProgram([comment, createRectangleCut(10, 10, 200, 100)]),
    });
    expect(warnings).toEqual([`The program says that it was made for ${expectedText}.`]);
  });
});

describe('a program with a drawing', () => {
  test('takes the figures from the DXF file, not from the offset path', async () => {
    const { parts } = await runImport({
      program: createPairProgram(201),
      drawing: createDxf(PAIR_OUTLINES),
    });
    expect(parts[0].part.area).toBe(20_000);
  });

  test("moves a DXF file with another origin to the program's coordinates", async () => {
    const drawing = createDxf([
      createRectangle(5000, 0, 200, 100),
      createRectangle(5000, 140, 200, 100),
    ]);
    const { jobs } = await runImport({ drawing });
    expect(decodeDrawing(await readMedia(jobs[0].drawingKey)).pieces).toMatchObject([
      { x: 110, y: 60 },
      { x: 110, y: 200 },
    ]);
  });

  test("warns when a picture's part list and program differ in count", async () => {
    const partList = createPartList('Part No,Qty,Perimeter,Area\nB-1,3,600,20000');
    const { warnings } = await runImport({ drawing: PIXEL_PNG, partList });
    expect(warnings).toEqual(['The part list has 3 pieces, but the program cuts 2.']);
  });

  test("takes a picture's parts from the part list", async () => {
    const partList = createPartList('Part No,Qty,Perimeter,Area (m2)\nB-1,3,600,0.02');
    const { jobs, parts } = await runImport({
      program: OPAQUE_PROGRAM,
      drawing: PIXEL_PNG,
      partList,
    });
    expect(jobs[0]).toMatchObject({ picture: { type: 'png', width: 1, height: 1 }, plannedQty: 3 });
    expect(parts[0].part).toMatchObject({ partNo: 'B-1', netWeight: 1.57, drawingKey: null });
  });
});

describe('refusals', () => {
  const truncateFile = ({ name, bytes }) => createFile(name, bytes.subarray(0, -20));

  test.each([
    [
      'a nest larger than its plate',
      { program: createPairProgram(1001.6), kerf: 1 },
      'larger than its plate',
    ],
    [
      'a wrong unit in the DXF header',
      { drawing: createDxf(PAIR_OUTLINES, { unitCode: UNIT_CODES.metre }) },
      'try --units mm',
    ],
    ['a plate size in inches', { plate: { length: 96, width: 48 } }, '--plate 96x48in'],
    [
      'a DXF file with other shapes',
      { program: createPairProgram(230), drawing: createDxf(PAIR_OUTLINES) },
      'cuts another nest',
    ],
    [
      'a DXF file with an uncut piece',
      { drawing: createDxf([...PAIR_OUTLINES, createRectangle(300, 10, 50, 50)]) },
      'cuts another nest',
    ],
    [
      'a DXF file without a cut piece',
      { drawing: createDxf([PAIR_OUTLINES[0]]) },
      'cuts another nest',
    ],
    [
      'a cut piece with an open outline',
      { drawing: createDxf([PAIR_OUTLINES[0], createOpenRectangle(10, 150, 200, 100, 1)]) },
      'open at X10 Y151',
    ],
    [
      'a truncated DXF file',
      { drawing: truncateFile(createDxf(PAIR_OUTLINES)) },
      'nest.dxf: .* cut short',
    ],
    [
      'a truncated program',
      { program: createFile('a.nc', 'M3\nG1 X5'), drawing: createDxf(PAIR_OUTLINES) },
      'a.nc: .* cut short',
    ],
    [
      'a program truncated inside a word',
      { program: createFile('a.nc', 'M3\nG1 X5\nG1 Y'), drawing: createDxf(PAIR_OUTLINES) },
      'a.nc: .* cut short',
    ],
    ['a truncated picture', { drawing: truncateFile(PIXEL_PNG) }, 'nest.png: .* cut short'],
    ['an empty program', { program: createFile('a.nc', '') }, 'The file is empty'],
    ['a drawing given as the program', { program: createDxf(PAIR_OUTLINES) }, 'This is a drawing'],
    [
      'an unreadable program with no drawing',
      { program: OPAQUE_PROGRAM },
      'add a DXF or a picture',
    ],
    ['a picture with no part list', { drawing: PIXEL_PNG }, 'needs a part list'],
    [
      'a part listed at another thickness',
      { partList: createPartList('Part,Qty,Thickness\nA-1,2,12') },
      'listed at 12 mm',
    ],
    ['a material of unknown density', { material: 'Plywood' }, 'Give --density'],
    [
      'missing stock flags',
      { thickness: undefined, plate: undefined },
      'Give --thickness .* --plate',
    ],
  ])('refuses %s and writes nothing', async (_, request, expectedMessage) => {
    await expectRefusalWithoutWrites(request, expectedMessage);
  });

  test('lists the projects when the given one is unknown', async () => {
    await expectRefusalWithoutWrites(
      { project: 'P-0' },
      new RegExp(`no project "P-0".*${shop.project.code}`, 's'),
    );
  });

  test('lists every missing destination flag with its choices', async () => {
    await aShop();
    await expectRefusalWithoutWrites(
      { project: undefined, workshop: undefined, machineType: undefined },
      new RegExp(
        `--project.*${shop.project.code}.*--workshop.*${shop.workshop.code}.*--machine-type.*laser.*plasma`,
        's',
      ),
    );
  });
});

describe('a job number in use', () => {
  let jobNo;
  beforeEach(async () => {
    jobNo = createJobNo();
    await runImport({ jobNo });
  });

  test('the same import again writes nothing', async () => {
    const before = await snapshotStore();
    expect((await runImport({ jobNo })).added).toEqual([]);
    expect(await snapshotStore()).toEqual(before);
  });

  test.each([
    ['program', { program: createProgram(['(Part: A-1)', createRectangleCut(10, 10, 200, 100)]) }],
    ['plate size', { plate: { length: 2000, width: 1000 } }],
  ])('refuses another %s', async (field, request) => {
    await expectRefusalWithoutWrites({ ...request, jobNo }, `already exists with another ${field}`);
  });
});

test('of two concurrent, different imports under one number, one is refused', async () => {
  const jobNo = createJobNo();
  const results = await Promise.allSettled(
    ['2027-03-01', '2027-03-02'].map(dueDay => runImport({ jobNo, dueDay })),
  );
  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a dry run returns the job and writes nothing', async () => {
  const before = await snapshotStore();
  expect((await runImport({ dryRun: true })).added).toMatchObject([{ plannedQty: 2 }]);
  expect(await snapshotStore()).toEqual(before);
});

test('a plate count creates one job for each plate', async () => {
  const jobNo = createJobNo();
  await runImport({ jobNo, plates: 3 });
  const jobs = await store.list({
    from: 'nestingJobs',
    where: [['projectId', '==', shop.project.id]],
  });
  expect(jobs.map(job => [job.jobNo, job.plannedQty]).sort()).toEqual(
    [1, 2, 3].map(index => [`${jobNo}-${index}`, 2]),
  );
});

describe('a part on record', () => {
  beforeEach(() => runImport());

  test('keeps its figures when the shape differs by less than a kerf', async () => {
    const { parts } = await runImport({ program: createPairProgram(201) });
    expect(parts).toMatchObject([{ isNew: false, part: { area: 20_000 } }]);
  });

  test.each([
    ['shape', { program: createPairProgram(203) }, 'A-1 has another shape'],
    ['thickness', { thickness: 12 }, 'A-1 has a thickness of 10 mm'],
    ['metal', { material: 'AlMg3' }, 'A-1 is made of S355J2'],
  ])('is refused with another %s and no new revision', async (_, request, expectedCause) => {
    await expectRefusalWithoutWrites(
      request,
      `${expectedCause}. A changed part needs a new revision`,
    );
  });

  test('gets a new record with a new revision', async () => {
    const partList = createPartList('Part,Qty,Revision\nA-1,2,B');
    const { parts } = await runImport({ program: createPairProgram(230), partList });
    expect(parts).toMatchObject([
      { isNew: true, part: { partNo: 'A-1', revision: 'B', area: 23_000 } },
    ]);
  });
});

test('suffixed parts take the revision listed for their base name', async () => {
  const program = createProgram([
    '(Part: KIT)',
    createRectangleCut(10, 10, 200, 100),
    createRectangleCut(300, 10, 50, 50),
  ]);
  const { parts } = await runImport({
    program,
    partList: createPartList('Part,Qty,Revision\nKIT,1,B'),
  });
  expect(parts.map(({ part }) => [part.partNo, part.revision])).toEqual([
    ['KIT-1', 'B'],
    ['KIT-2', 'B'],
  ]);
});

import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parsePlateSize, thicknessFlag } from '@office/jobs/flags';

const tempDirectory = mkdtempSync(join(tmpdir(), 'torchside-inspect-'));
afterAll(() => rmSync(tempDirectory, { recursive: true }));

function runInspect(content, ...flags) {
  const path = join(tempDirectory, 'part.nc');
  writeFileSync(path, content);
  const args = ['--import', 'tsx', 'office/main.ts', 'inspect', path, '--json', ...flags];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

test('inspect prints the figures as JSON', () => {
  const { stdout } = runInspect(
    'M20\nG1 X4\nY2\nX0\nY0\nM21\nM2',
    '--torch',
    'M20/M21',
    '--units',
    'inch',
  );
  expect(JSON.parse(stdout)).toEqual({
    widthMm: 101.6,
    heightMm: 50.8,
    parts: 1,
    holes: 0,
    netAreaMm2: 5161.28,
    perimeterMm: 304.8,
    cutLengthMm: 304.8,
    pierces: 1,
    drawingBytes: expect.any(Number),
    warnings: [],
  });
});

test('inspect writes a refusal to stderr and exits with 1', () => {
  expect(runInspect('M3\nG2 X4\nM5\nM2')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'part.nc: Line 2: the arc has no I, J or R.\n',
  });
});

test.each(['3000x1500', '3000 X 1500', '3000×1500mm', '3000*1500', '3x1.5m', '3000mm x 1500mm'])(
  '--plate accepts "%s"',
  text => {
    expect(parsePlateSize(text)).toEqual({ length: 3000, width: 1500 });
  },
);

test.each(['12.7', '12,7', '12.7mm', '0.5in'])('--thickness accepts "%s"', text => {
  expect(thicknessFlag(text)).toBe(12.7);
});

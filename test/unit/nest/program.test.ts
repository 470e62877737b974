import { inspect } from '@office/jobs/inspect';
import { planNest } from '@office/jobs/planNest';
import {
  createCut,
  createFile,
  createProgram,
  createRectangleCut,
  inspectProgram,
} from './fixtures';

const ABSOLUTE_MOVES = ['G1 X100', 'Y50', 'X0', 'Y0'];
const INCREMENTAL_MOVES = ['G1 X100', 'Y50', 'X-100', 'Y-50'];
const RECTANGLE_FIGURES = { parts: 1, widthMm: 100, heightMm: 50, cutLengthMm: 300, pierces: 1 };

describe('iso', () => {
  test('defaults to absolute millimetres', () => {
    expect(inspectProgram(['M3', ...ABSOLUTE_MOVES, 'M5'])).toMatchObject(RECTANGLE_FIGURES);
  });

  test.each(['G20', 'G70'])('%s selects inches', code => {
    expect(inspectProgram([code, 'M3', ...ABSOLUTE_MOVES, 'M5']).widthMm).toBe(2540);
  });

  test('G91.1 leaves coordinates absolute', () => {
    expect(inspectProgram(['G91.1', 'M3', ...ABSOLUTE_MOVES, 'M5'])).toMatchObject(
      RECTANGLE_FIGURES,
    );
  });

  test('M3 $1 marks and does not cut', () => {
    const lines = ['M3 $0 S1', ...ABSOLUTE_MOVES, 'M5', 'M3 $1 S1', 'G1 X20 Y20', 'M5 $1'];
    expect(inspectProgram(lines)).toMatchObject(RECTANGLE_FIGURES);
  });

  test('S0 switches a laser off', () => {
    const lines = ['M4 S800', ...ABSOLUTE_MOVES, 'G1 X500 S0', 'M5'];
    expect(inspectProgram(lines)).toMatchObject(RECTANGLE_FIGURES);
  });

  test('accepts comments, line numbers, lower case and irregular spacing', () => {
    const lines = [
      '%',
      'N10 m3$0s1 (X9)',
      'F#<_hal[plasmac.cut-feed-rate]>',
      'g1x  100. ; Y9',
      'Y+50',
      'X.0',
      'Y0',
      'M05',
    ];
    expect(inspectProgram(lines)).toMatchObject(RECTANGLE_FIGURES);
  });

  test('does not move on a dwell, a probe or a Z word', () => {
    const lines = ['G38.2 Z-10', 'M3', 'G4 X2', 'G1 Z1.5', ...ABSOLUTE_MOVES, 'M5'];
    expect(inspectProgram(lines)).toMatchObject(RECTANGLE_FIGURES);
  });

  test('G92 after a move shifts the origin', () => {
    const cut = createRectangleCut(0, 0, 100, 50);
    expect(inspectProgram([cut, 'G0 X200', 'G92 X0', cut])).toMatchObject({
      parts: 2,
      widthMm: 300,
    });
  });

  test('evaluates variables, loops and subroutines', () => {
    const lines = [
      ...['o<part> sub', 'G90 G0 X#1 Y0', 'G91 M3', ...INCREMENTAL_MOVES, 'M5', 'o<part> endsub'],
      ...[
        '#<i> = 0',
        'o1 while [#<i> LT 3]',
        'o<part> call [#<i> * 120]',
        '#<i> = [#<i> + 1]',
        'o1 endwhile',
      ],
    ];
    expect(inspectProgram(lines)).toMatchObject({ parts: 3, widthMm: 340 });
  });
});

describe('eia', () => {
  const cut = ['M07', ...INCREMENTAL_MOVES, 'M08'];
  const inspectEia = lines => inspectProgram(lines, { dialect: 'eia' });

  test('defaults to incremental millimetres', () => {
    expect(inspectEia(cut)).toMatchObject(RECTANGLE_FIGURES);
  });

  test('M09 marks and does not cut', () => {
    expect(inspectEia([...cut, 'M09', 'G01 X20 Y20', 'M10'])).toMatchObject(RECTANGLE_FIGURES);
  });

  test('does not move on kerf and process codes', () => {
    const lines = ['M07', 'G43 X1.8', 'G59 V600 F127', ...INCREMENTAL_MOVES, 'M08'];
    expect(inspectEia(lines)).toMatchObject(RECTANGLE_FIGURES);
  });

  test('G99 scales and rotates', () => {
    expect(inspectEia(['G99 X2 Y90 I0 J0', ...cut])).toMatchObject({ widthMm: 100, heightMm: 200 });
  });

  test('is suggested when its program is read as iso', () => {
    expect(() => inspectProgram(cut)).toThrow('It looks like --dialect eia.');
  });
});

describe('amada', () => {
  const cut = ['G00X0.Y0.', 'M103', 'G01X4.', 'Y2.', 'X0.', 'Y0.', 'M104'];
  const inspectAmada = lines => inspectProgram(lines, { dialect: 'amada' });

  test('defaults to absolute inches, after its set-up codes', () => {
    const lines = [
      'G92X120.866Y61.024',
      'M100',
      'M102(SPC1.0)',
      'G121X1.Y1.',
      'E4',
      ...cut,
      'M101',
    ];
    expect(inspectAmada(lines)).toMatchObject({ parts: 1, widthMm: 101.6, heightMm: 50.8 });
  });

  test('G93 offsets the origin', () => {
    expect(inspectAmada([...cut, 'G93X6.Y0.', ...cut])).toMatchObject({ parts: 2, widthMm: 254 });
  });
});

test('the torch option replaces the M codes of the dialect', () => {
  const result = inspectProgram(['M20', ...ABSOLUTE_MOVES, 'M21'], { torch: { on: 20, off: 21 } });
  expect(result).toMatchObject(RECTANGLE_FIGURES);
});

describe('arcs', () => {
  test.each([
    ['an anticlockwise arc', 'G3 X10 Y10 J10', 0.25],
    ['a clockwise arc', 'G2 X10 Y10 J10', 0.75],
    ['a full circle', 'G2 I10', 1],
    ['a positive R', 'G2 X10 Y10 R10', 0.25],
    ['a negative R', 'G2 X10 Y10 R-10', 0.75],
  ])('measures %s', (_, move, expectedTurns) => {
    expect(inspectProgram(['M3', move, 'M5']).cutLengthMm).toBeCloseTo(
      expectedTurns * 20 * Math.PI,
    );
  });
});

describe('outlines', () => {
  test('counts a lead-in and an overcut in the cut length, not in the perimeter', () => {
    const lines = ['G0 X50 Y-5', 'M3', 'G1 Y0', ...ABSOLUTE_MOVES, 'X53', 'M5'];
    expect(inspectProgram(lines)).toMatchObject({
      perimeterMm: 300,
      cutLengthMm: 308,
      warnings: [],
    });
  });

  test('finds a hole, and a part inside it', () => {
    const lines = [20, 10, 0].map(inset =>
      createRectangleCut(inset, inset, 100 - 2 * inset, 100 - 2 * inset),
    );
    expect(inspectProgram(lines)).toMatchObject({ parts: 2, holes: 1 });
  });

  test('closes an outline across a tab', () => {
    const lines = ['G0 X50', 'M3', ...ABSOLUTE_MOVES, 'X48', 'M5'];
    expect(inspectProgram(lines)).toMatchObject({ parts: 1, perimeterMm: 300, cutLengthMm: 298 });
  });

  test('does not count a looped corner as a part', () => {
    const lines = ['M3', 'G1 X105', 'G2 X100 Y-5 J-5', 'G1 Y50', 'X0', 'Y0', 'M5'];
    expect(inspectProgram(lines)).toMatchObject({ parts: 1, netAreaMm2: 5000 });
  });

  test('separates two parts that are chained in one cut', () => {
    const lines = [
      'G91 M3',
      ...INCREMENTAL_MOVES,
      'Y-10',
      'X120',
      'Y10',
      ...INCREMENTAL_MOVES,
      'M5',
    ];
    expect(inspectProgram(lines)).toMatchObject({ parts: 2, netAreaMm2: 10_000, pierces: 1 });
  });

  test('finds each cell of a grid of common cuts with overcuts', () => {
    const lines = [0, 100, 200].flatMap(offset => [
      createCut([
        [-3, offset],
        [203, offset],
      ]),
      createCut([
        [offset, -3],
        [offset, 203],
      ]),
    ]);
    expect(inspectProgram(lines)).toMatchObject({ parts: 4, netAreaMm2: 40_000 });
  });
});

test('takes the stock and the process from comments', () => {
  const comments = [
    '(MATERIAL: A36)',
    '(THICKNESS: 0.25)',
    '(SHEET SIZE: 48 x 96)',
    '(Process: Plasma)',
  ];
  const program = createProgram([...comments, 'G20', createRectangleCut(1, 1, 4, 2)]);
  expect(planNest({ program })).toMatchObject({
    machineType: 'plasma',
    stock: { material: 'A36', thickness: 6.35, length: 2438.4, width: 1219.2 },
  });
});

describe('refusals', () => {
  test.each([
    ['an undefined subroutine', 'o<touchoff> call'],
    ['a subprogram call', 'M98 P100'],
    ['a coordinate rotation', 'G68 X0 Y0 R30'],
    ['an undefined variable', 'G1 X#500'],
    ['a move on U and V', 'G1 U10 V10'],
    ['an arc that ends off its circle', 'G2 X25 I10'],
    ['an arc with no centre', 'G2 X20'],
    ['text that is not G-code', 'GOTO 10'],
  ])('names the line of %s', (_, line) => {
    expect(() => inspectProgram(['M3', line, ...ABSOLUTE_MOVES, 'M5'])).toThrow('N-1.nc: Line 2:');
  });

  test('refuses a file that ends in the middle of a cut', () => {
    expect(() => inspect(createFile('a.nc', 'M3\nG1 X100\nY5'))).toThrow('the file is cut short');
  });
});

import fc from 'fast-check';
import { transferCalls } from '@core/transfer/calls';
import { claimsAbout, NO_LABEL, readLabel, withReading } from '@core/transfer/label';

const GS = '\u001d';
const ITEM = '0109506000134352';
const marks = { ...NO_LABEL, plateId: 'P-88213', heatNo: '0724518' };
const whole = { ...marks, grade: 'S355J2', thickness: 10 };

describe('a bare mark', () => {
  it.each(['P-88213', ' p-88213\r\n', '*P-88213*', ']C0P-88213', '\uFEFFＰ－８８２１３'])(
    'reads %j as the plate id',
    code => expect(readLabel(code)).toEqual({ ...NO_LABEL, plateId: 'P-88213' }),
  );

  it('may have short parts set off by spaces', () => {
    expect(readLabel('P 88213 02').plateId).toBe('P 88213 02');
  });

  it('goes to the field that was scanned for, with its leading zeros', () => {
    expect(readLabel('0072451', { field: 'heatNo' })).toEqual({ ...NO_LABEL, heatNo: '0072451' });
  });

  it.each(['10724518', '2108821300', '010950600013435310A'])(
    'does not take %s for GS1 because of its first digits',
    code => expect(readLabel(code)).toEqual({ ...NO_LABEL, plateId: code }),
  );

  it('keeps all of an id that was typed with a name in it', () => {
    expect(readLabel('plate 12', { typed: true }).plateId).toBe('PLATE 12');
  });

  it('does not join typed lines into one id', () => {
    expect(readLabel('P-88213\n0724518', { typed: true })).toBeNull();
  });
});

describe('named fields', () => {
  it.each([
    'PLATE:P-88213;HEAT:0724518;GRADE:S355J2;THK:10',
    'plate_id=P-88213&heat_no=0724518&material=S355J2&thickness_mm=10',
    'Heat No.: 0724518\r\nPlate No.: P-88213\r\nSteel grade: S355J2\r\nThickness: 10,0 mm\r\n',
    'Cast: 0724518 | Serial No: P-88213 | Quality: S355J2 | Size: 3000 x 1500 x 10 mm',
    'Heat: 0724518, Plate: P-88213, Grade: S355J2, T=10',
    'Heat: 0724518 / Plate: P-88213 / Grade: S355J2 / Dimensions: 10×1500×3000',
    'Heat No: 0724518 Net weight: 353 kg Plate ID: P-88213 Thickness: 10 mm Grade: S355J2',
    'HEAT NO. 0724518 PLATE P-88213\nGRADE S355J2\nTHK 10 MM',
    `]Q1HEAT:0724518${GS}PLATE:P-88213\tGRADE:S355J2\tTHK:10`,
    '炉号：0724518；钢板号：P-88213；牌号：S355J2；规格：10*1500*3000',
    '炉批号:0724518，板号:P-88213，材质:S355J2，厚度（mm）:１０',
    '熔炼号 0724518 子板号 P-88213 钢种 S355J2 板厚 10毫米',
    '厚度:10毫米炉号:0724518钢板号:P-88213钢号:S355J2',
    'Certificate: https://mill.example/c?id=9&heat=1\nHeat: 0724518\nPlate: P-88213\nGrade: S355J2\nThk: 10',
    'Material: 100234;ID: 7;Grade: S355J2;Plate: P-88213;Heat: 0724518;Size: 9x1x2;Thickness: 10',
  ])('reads %j', code => expect(readLabel(code)).toEqual(whole));

  it('keeps the short last word of a value', () => {
    const label = readLabel('Grade: S355 JR Plate: 88213 A Heat: 0724518');
    expect(label).toMatchObject({ grade: 'S355 JR', plateId: '88213 A', heatNo: '0724518' });
  });

  it.each([
    'Heat: 0724518; Mother plate: M-1; Order ID: 55; Plate: ; Size: 1500x3000',
    'Heat: 0724518 Mother plate: M-1 Order ID: 55',
    '炉号:0724518 母板号:M-1 合同编号:55 批号:B-7',
    'Batch: B-7; Heat: 0724518; Thickness: 3/8"',
  ])('takes only the heat from %j', code => {
    expect(readLabel(code)).toEqual({ ...NO_LABEL, heatNo: '0724518' });
  });
});

describe('JSON', () => {
  it.each([
    '{"plateId":"P-88213","heatNo":"0724518","grade":"S355J2","thickness":10}',
    '{"id":41,"plate":{"Plate No":"P-88213","thk":"10 mm"},"heat":"0724518","material":"S355J2"}',
    '[{"钢板号":"P-88213","炉号":"0724518","材质":"S355J2","规格":"10×1500×3000"}]',
  ])('reads %s', code => expect(readLabel(code)).toEqual(whole));

  it('leaves out a number too long to have kept its digits', () => {
    const label = readLabel('{"plate":24072451801020304051,"heat":724518}');
    expect(label).toEqual({ ...NO_LABEL, heatNo: '724518' });
  });
});

describe('GS1', () => {
  it.each([
    '(01)09506000134352(10)0724518(21)P-88213',
    '(21) P-88213 (3103) 353250 (10) 0724518',
    `]C1${ITEM}100724518${GS}21P-88213`,
    `]d2${ITEM}11261130310335325021P-88213${GS}240S355${GS}100724518`,
    `${GS}100724518${GS}21P-88213`,
    `${GS}${ITEM}100724518${GS}21P-88213${GS}`,
    `${ITEM}100724518${GS}21P-88213`,
    'https://id.mill.example/01/09506000134352/10/0724518/21/P-88213?3103=353250',
  ])('reads %j', code => {
    expect(readLabel(code)).toEqual(marks);
    expect(readLabel(code, { typed: true })).toEqual(marks);
  });

  it('does not guess where a gun left out the separator', () => {
    expect(readLabel(`${ITEM}10072451821P-88213`, { typed: true })).toBeNull();
    expect(readLabel(`${ITEM}100724518`, { typed: true }).heatNo).toBe('0724518');
  });

  it('trusts the camera that a batch with 21 in it is one batch', () => {
    expect(readLabel(`]C1${ITEM}100721518`).heatNo).toBe('0721518');
  });
});

it.each(
  [
    '',
    'https://mill.example/cert?plate=P-88213&heat=0724518',
    'www.mill.example/P-88213',
    'mill.example/P-88213',
    'tel:5550100',
    'Thank you for your order',
    'P-88213,0724518,S355J2,10',
    '88213\n0724518',
    '88213 0724518 S355J2 10',
    'Plate: P-1; Plate: P-2; Heat: 0724518',
    '[{"plate":"P-1"},{"plate":"P-2"}]',
    '{"plate":"P-88213","heat":0724518}',
    '{"order":"55"}',
    '(01)09506000134352(11)261130',
    '['.repeat(2500) + ']'.repeat(2500),
    `Heat: 0724518;${'x'.repeat(5000)}`,
  ].map(code => [code.slice(0, 60), code]),
)('does not understand %j', (_, code) => {
  expect(readLabel(code)).toBeNull();
});

it('gives only what the server would take, whatever the code holds', () => {
  const { plateId, heatNo, label: claims } = transferCalls.confirmDataTransfer.input.shape;
  const pieces = [
    'Heat',
    'Plate',
    'Grade',
    'THK',
    '炉号',
    '(10)',
    ']C1',
    ITEM,
    GS,
    ...':= ;,{}"0.',
  ];
  const piece = fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: 'binary', maxLength: 3 }));
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), fc.boolean(), (parts, typed) => {
      const label = readLabel(parts.join(''), { typed }) ?? NO_LABEL;
      expect(plateId.nullable().parse(label.plateId)).toBe(label.plateId);
      expect(heatNo.nullable().parse(label.heatNo)).toBe(label.heatNo);
      expect(claims.safeParse(label).success).toBe(true);
    }),
    { seed: 4, numRuns: 2000 },
  );
});

describe('several scans', () => {
  it('add up for one plate', () => {
    const label = ['Heat: 0724518', 'Grade: S355J2', 'P-88213', 'Thickness: 10']
      .map(code => readLabel(code))
      .reduce(withReading, NO_LABEL);
    expect(label).toEqual(whole);
  });

  it("keep nothing of another plate's label", () => {
    expect(withReading(whole, readLabel('P-2'))).toEqual({ ...NO_LABEL, plateId: 'P-2' });
    expect(claimsAbout('p88213', whole)).toEqual({ grade: 'S355J2', thickness: 10 });
    expect(claimsAbout('P-2', whole)).toBeNull();
  });
});

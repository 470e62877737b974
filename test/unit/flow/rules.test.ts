import { slipNoFor, slipNoIn, slipNoTyped, stationOf } from '@core/flow/rules';

test.each(['TS-0042', 'ts42', ' ts 0042\n', 'ＴＳ－００４２'])('%j is slip 42', code => {
  expect(slipNoIn(code)).toBe('TS-0042');
  expect(slipNoTyped(code)).toBe('TS-0042');
});

test('bare digits name a slip only where nothing else can be meant', () => {
  expect(slipNoTyped('42')).toBe('TS-0042');
  expect(slipNoIn('42')).toBeNull();
});

test.each(['', 'TS', 'N-0412', 'PL-240871', 'https://mill.example/ts42'])('%j is no slip', code => {
  expect(slipNoTyped(code)).toBeNull();
});

test('slip numbers grow past four digits', () => {
  expect(slipNoIn(slipNoFor(123_456))).toBe('TS-123456');
});

test('an operator issues from their workshop’s cutting station, and a receiver from their own', () => {
  const stations = [
    { id: 'elsewhere', kind: 'cutting', workshopId: 'w2' },
    { id: 'welding', kind: 'process', workshopId: 'w1' },
    { id: 'cutting', kind: 'cutting', workshopId: 'w1' },
  ];
  const stationFor = (...roles) =>
    stationOf({ roles, workshopId: 'w1', stationId: 'welding' }, stations)?.id;
  expect(stationFor('operator')).toBe('cutting');
  expect(stationFor('receiver')).toBe('welding');
  expect(stationFor('receiver', 'operator')).toBe('cutting');
  expect(stationFor('inspector')).toBeUndefined();
});

import './native/modules';

beforeAll(() => {
  for (const missing of ['crypto', 'TextDecoder']) {
    Object.defineProperty(globalThis, missing, { value: undefined, writable: true });
  }
  globalThis.RN$Bridgeless = true;
  require('@/device/phone/hermes');
});

test('client ids can be made on an engine without `crypto`', () => {
  const { v4 } = require('uuid');
  const { clientId } = require('@core/fields');
  const ids = Array.from({ length: 50 }, () => clientId.parse(v4()));
  expect(new Set(ids).size).toBe(50);
});

test('gzipped text opens on an engine without `TextDecoder`', () => {
  const { gunzipSync, gzipSync, strFromU8, strToU8 } = require('fflate');
  expect(strFromU8(gunzipSync(gzipSync(strToU8('筋板 Ø40 🔥'))))).toBe('筋板 Ø40 🔥');
});

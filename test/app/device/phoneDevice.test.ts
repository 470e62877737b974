import './native/camera';
import './native/disk';
import { phone } from './native/modules';
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, signOut } from 'firebase/auth';
import { DeviceEventEmitter } from 'react-native';
import { phoneDevice } from '@/device/phone';

const settle = () => new Promise(resolve => setTimeout(resolve));
const fetched = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  fetched.mockReset().mockRejectedValue(new TypeError('Network request failed'));
});

test('the screen stays on until the last holder lets go', () => {
  const leaveDrawing = phoneDevice.keepAwake();
  const leaveDispatch = phoneDevice.keepAwake();
  leaveDispatch();
  leaveDispatch();
  expect(phone.awake).toBe(true);
  leaveDrawing();
  expect(phone.awake).toBe(false);
});

test('the network is told at once and on real changes, with no call to the outside', async () => {
  const report = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  const told: boolean[] = [];
  const stop = phoneDevice.watchNetwork(connected => told.push(connected));
  await settle();
  expect(told).toEqual([true]);

  report({ type: 'wifi', isConnected: true, details: { strength: 20 } });
  report({ type: 'none', isConnected: false });
  report({ type: 'unknown', isConnected: null });
  stop();
  report({ type: 'none', isConnected: false });
  expect(told).toEqual([true, false, true]);
  expect(fetched).not.toHaveBeenCalled();
});

test('each scan beeps, the first too, from a file that both builds carry', async () => {
  phoneDevice.playScanSound();
  await settle();
  phoneDevice.playScanSound();
  expect(phone).toMatchObject({ beeps: 2, soundCategory: 'Ambient' });
  expect(phone.soundsLoaded).toHaveLength(1);

  const file = basename(phone.soundsLoaded[0]);
  const xcodeProject = readFileSync('ios/Torchside.xcodeproj/project.pbxproj', 'utf8');
  expect(existsSync(`android/app/src/main/res/raw/${file}`)).toBe(true);
  expect(xcodeProject).toContain(`${file} in Resources`);
});

test('Auth restores its user from the phone with no network, and signing out erases it', async () => {
  const user = {
    uid: 'ann',
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: { refreshToken: 'refresh', accessToken: 'expired', expirationTime: 1 },
  };
  phone.stored.set('firebase:authUser:key:[DEFAULT]', JSON.stringify(user));
  // Auth leaves a 60 s timer behind when its request fails.
  jest.useFakeTimers({ advanceTimers: true });
  const app = initializeApp({ apiKey: 'key', projectId: 'demo-phone' });
  const auth = initializeAuth(app, { persistence: phoneDevice.authPersistence });

  await auth.authStateReady();
  expect(auth.currentUser?.uid).toBe('ann');
  await signOut(auth);
  expect([...phone.stored.keys()]).toEqual([]);
  await deleteApp(app);
  jest.useRealTimers();
});

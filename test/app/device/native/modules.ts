import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';

const emitter = { addListener() {}, removeListeners() {} };

/** What the native halves of the smaller libraries hold or were asked to do. */
export const phone = {
  awake: false,
  network: { type: 'wifi', isConnected: true },
  soundsLoaded: [] as string[],
  soundCategory: 'SoloAmbient',
  beeps: 0,
  stored: new Map<string, string>(),
  launchCamera: jest.fn(),
};

Object.assign(NativeModules, {
  ImagePicker: { launchCamera: (options, answer) => answer(phone.launchCamera(options)) },
  ReactNativeKCKeepAwake: {
    activate: () => (phone.awake = true),
    deactivate: () => (phone.awake = false),
  },
  RNAsyncStorage: {
    getValues: async (_, keys) => keys.map(key => ({ key, value: phone.stored.get(key) })),
    setValues: async (_, rows) => rows.forEach(row => phone.stored.set(row.key, row.value)),
    removeValues: async (_, keys) => keys.forEach(key => phone.stored.delete(key)),
    getKeys: async () => [...phone.stored.keys()],
  },
  RNCNetInfo: { ...emitter, configure() {}, getCurrentState: async () => phone.network },
  RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString('base64') },
  RNSound: {
    ...emitter,
    getDirectories: () => ({ MainBundlePath: '/Torchside.app' }),
    setCategory: category => (phone.soundCategory = category),
    prepare(file, _key, _options, loaded) {
      phone.soundsLoaded.push(file);
      void Promise.resolve().then(() => loaded(null, { duration: 0.2 }));
    },
    play: () => phone.beeps++,
  },
});

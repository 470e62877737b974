import { EventEmitter } from 'node:events';

const atFirst = () => ({
  back: { id: 'back', hasTorch: true } as { id: string; hasTorch: boolean } | undefined,
  permission: 'not-determined',
  userAllows: true,
  timesAsked: 0,
  running: false,
  lamp: 'off',
  lampTooHot: false,
  scanner: undefined as any,
});

/** The native half of vision-camera and its scanner. Their JavaScript runs as it is. */
export const camera = { ...atFirst(), events: new EventEmitter() };

beforeEach(() => {
  Object.assign(camera, atFirst());
});

const listenTo = event => listener => {
  camera.events.on(event, listener);
  return { remove: () => camera.events.off(event, listener) };
};

const controller = {
  configure: async () => {},
  dispose() {},
  async setTorchMode(mode) {
    if (!camera.running) throw new Error('Camera is not active.');
    if (!camera.back?.hasTorch || camera.lampTooHot) throw new Error('No flash unit');
    camera.lamp = mode;
  },
};

const session = {
  configure: async () => [controller],
  async start() {
    camera.running = true;
    // As on a phone, the camera opens after the call has returned.
    await Promise.resolve();
    camera.events.emit('started');
  },
  async stop() {
    Object.assign(camera, { running: false, lamp: 'off' });
    camera.events.emit('stopped');
  },
  addOnStartedListener: listenTo('started'),
  addOnStoppedListener: listenTo('stopped'),
  addOnErrorListener: listenTo('failed'),
};

const mockHybridObjects = {
  CameraFactory: {
    get cameraPermissionStatus() {
      return camera.permission;
    },
    async requestCameraPermission() {
      camera.timesAsked++;
      if (camera.userAllows) camera.permission = 'authorized';
      return camera.userAllows;
    },
    createDeviceFactory: async () => ({
      cameraDevices: [],
      getDefaultCamera: () => camera.back,
      addOnCameraDevicesChangedListener: listenTo('devices'),
    }),
    createCameraSession: async () => session,
    createPreviewOutput: () => ({}),
    createTapToFocusGestureController: () => ({}),
    createZoomGestureController: () => ({}),
    createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
  },
  BarcodeScannerFactory: {
    createBarcodeScannerOutput(options) {
      camera.scanner = options;
      return {};
    },
  },
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: name => mockHybridObjects[name] },
  getHostComponent: name => name,
  callback: f => ({ f }),
}));

import { createRemoteMediaStore } from '@api/mediaStore';
import type { Device } from '../types';
import { authPersistence } from './authPersistence';
import { CodeCamera } from './CodeCamera';
import { createFileStore } from './files';
import { keepAwake } from './keepAwake';
import { watchNetwork } from './network';
import { takePhoto } from './photo';
import { playScanSound } from './scanSound';

export const phoneDevice: Device = {
  files: createFileStore(),
  createMediaStore: createRemoteMediaStore,
  CodeCamera,
  takePhoto,
  playScanSound,
  keepAwake,
  watchNetwork,
  authPersistence,
};

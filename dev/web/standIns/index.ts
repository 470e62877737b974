import { browserLocalPersistence } from 'firebase/auth';
import { createRemoteMediaStore } from '@api/mediaStore';
import type { Device } from '@/device/types';
import { CodeCamera, takePhoto } from './camera';
import { files } from './files';
import { watchNetwork } from './network';

let speaker: AudioContext | undefined;

function playScanSound() {
  speaker ??= new AudioContext();
  const tone = new OscillatorNode(speaker, { frequency: 1760 });
  tone.connect(new GainNode(speaker, { gain: 0.1 })).connect(speaker.destination);
  tone.start();
  tone.stop(speaker.currentTime + 0.1);
}

function keepAwake() {
  // A browser refuses the lock to a hidden page.
  const lock = navigator.wakeLock.request().catch(() => null);
  return () => void lock.then(held => held?.release());
}

export const standInDevice: Device = {
  files,
  createMediaStore: createRemoteMediaStore,
  CodeCamera,
  takePhoto,
  playScanSound,
  keepAwake,
  watchNetwork,
  authPersistence: browserLocalPersistence,
};

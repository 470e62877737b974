import { connect, type Backend, type ProjectSettings } from '@api/connect';
import type { Device, MediaStore } from '@/device/types';

interface Runtime extends Backend {
  device: Device;
  /** The shop's files, straight from the server. Screens read through the drawing cache. */
  media: MediaStore;
}

let started: Runtime | undefined;

/** Connects once for the life of the process, with what the entry point handed in. */
export function startRuntime(settings: ProjectSettings, device: Device): void {
  const backend = connect(settings, device.authPersistence);
  started = { ...backend, device, media: device.createMediaStore(backend.api) };
}

export function runtime(): Runtime {
  if (!started) throw new Error('The app has not started.');
  return started;
}

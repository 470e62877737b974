import type { Persistence } from 'firebase/auth';
import type { ComponentType } from 'react';
import type { Api } from '@api/client';
import type { MediaKey } from '@core/media/calls';

/** All that the app needs from the hardware. Each entry point hands in its own. */
export interface Device {
  files: FileStore;
  createMediaStore(api: Api): MediaStore;
  /** Fills its parent with the camera's picture, and asks for permission when it first shows. */
  CodeCamera: ComponentType<CodeCameraProps>;
  takePhoto(): Promise<PhotoResult>;
  playScanSound(): void;
  /** Keeps the screen on until the function that it returns is called. */
  keepAwake(): () => void;
  /** Tells at once, and at each change, whether there is a network. It may still lead nowhere. */
  watchNetwork(onChange: (connected: boolean) => void): () => void;
  authPersistence: Persistence;
}

export interface MediaStore {
  put(key: MediaKey, bytes: Uint8Array): Promise<void>;
  get(key: MediaKey): Promise<Uint8Array>;
  /** Drops only the device's copy. */
  evict(key: MediaKey): Promise<void>;
}

/**
 * The app's private files, by relative path with `/`. A write makes its folders, and leaves either
 * the old content or the new. A missing file reads as null, and a missing folder lists as empty.
 */
export interface FileStore {
  readBytes(path: string): Promise<Uint8Array | null>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** The files directly in a folder. */
  list(folder: string): Promise<StoredFile[]>;
}

export interface StoredFile {
  name: string;
  size: number;
  modifiedAt: number;
}

export type CameraProblem = 'denied' | 'absent';

export interface CodeCameraProps {
  /** False while the screen is covered or the app is in the background. */
  active: boolean;
  lamp: boolean;
  onCode(text: string): void;
  onProblem(problem: CameraProblem): void;
}

export type PhotoResult =
  { outcome: 'taken'; bytes: Uint8Array } | { outcome: 'cancelled' | CameraProblem };

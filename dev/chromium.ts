import type { LaunchOptions } from '@playwright/test';
import { HOST } from './emulatorEnv';
import { findChromium } from './prerequisites';

/** Launch options for the browser tests and benchmarks. */
export const getChromiumOptions = (...extraArgs: string[]): LaunchOptions => ({
  executablePath: findChromium(),
  // After a connection error the Firestore SDK probes google.com, so only HOST is resolvable.
  args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`, ...extraArgs],
});

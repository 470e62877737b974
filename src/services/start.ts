import { projectSettings } from '@api/connect';
import type { Device } from '@/device/types';
import { i18n } from '@/i18n';
import { startRuntime } from '@/lib';
import { useSettings } from '@/stores';
import { resumeSession } from './session';

async function start(settings: unknown, device: Device) {
  useSettings.subscribe(({ language }) => i18n.changeLanguage(language));
  await useSettings.persist.rehydrate();

  const project = projectSettings.safeParse(settings);
  if (!project.success) return 'unconfigured';
  startRuntime(project.data, device);
  // After a storage error, the sign-in screen shows, and signing in opens the storage again.
  await resumeSession().catch(error => console.warn('resumeSession failed:', error));
  return 'ready';
}

let starting: ReturnType<typeof start> | undefined;

/** Runs once: Android may mount the app again in a process that is still alive. */
export const startApp = (settings: unknown, device: Device) =>
  (starting ??= start(settings, device));

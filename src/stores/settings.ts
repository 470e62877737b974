import { storage } from '@/lib';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/i18n';

export interface Settings {
  workshopId: string | null;
  machineId: string | null;
  language: Language;
  cacheLimitMb: number;
  scanSound: boolean;
}

const phoneSpeaksChinese = new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('zh');

/** The device's settings, shared by all who use it. Change them with `useSettings.setState`. */
export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({
      workshopId: null,
      machineId: null,
      language: phoneSpeaksChinese ? 'zh' : 'en',
      cacheLimitMb: 100,
      scanSound: true,
    }),
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    },
  ),
);

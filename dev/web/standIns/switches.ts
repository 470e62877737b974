import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { CameraProblem } from '@/device/types';

export interface Switches {
  /** `hanging` is Wi-Fi with no way out: the phone is connected, and nothing ever answers. */
  network: 'working' | 'none' | 'hanging';
  camera: 'working' | CameraProblem;
}

/** The state of the stand-in hardware. It survives a reload, as a phone's would a restart. */
export const useSwitches = create<Switches>()(
  persist((): Switches => ({ network: 'working', camera: 'working' }), { name: 'switches' }),
);

// Browser tests have no panel, and flip the switches by an event.
addEventListener('switch', event => useSwitches.setState((event as CustomEvent).detail));

import { rm } from 'node:fs/promises';
import type { Plugin } from 'vite';
import { GATEWAYS } from './demo/cast';
import { DEMO_PROJECT } from './emulatorEnv';
import { startMachines, type MachineMode, type StandInMachines } from './machines';

export const MACHINES_FOLDER = '.dev/machines';

/** The demo shop's machines, and the route by which the side panel switches them. */
export function demoMachines() {
  const gatewayOf = new Map<string, StandInMachines>();
  const modes: Record<string, MachineMode> = {};

  const panelRoute: Plugin = {
    name: 'demo-machines',
    configureServer({ middlewares }) {
      middlewares.use('/machines', async (request, response) => {
        const [, code, mode] = (request.url ?? '').split('/');
        if (request.method === 'PUT' && gatewayOf.has(code)) {
          modes[code] = mode as MachineMode;
          await gatewayOf.get(code)?.setMode(code, modes[code]);
        }
        response.end(JSON.stringify(modes));
      });
    },
  };

  return {
    panelRoute,
    async start() {
      await rm(MACHINES_FOLDER, { recursive: true, force: true });
      for (const { login, machineCodes } of GATEWAYS) {
        const folder = MACHINES_FOLDER;
        const gateway = await startMachines({
          settings: DEMO_PROJECT,
          login,
          machineCodes,
          folder,
        });
        machineCodes.forEach(code => gatewayOf.set(code, gateway));
      }
    },
    stop: () => Promise.all([...new Set(gatewayOf.values())].map(gateway => gateway.stop())),
  };
}

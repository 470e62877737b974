import { EventEmitter, once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import pino, { type Logger } from 'pino';
import type { ProjectSettings } from '@api/connect';
import { openCloud } from '@gateway/cloud';
import { startGateway } from '@gateway/gateway';
import type { Link } from '@gateway/links';
import { folderLink } from '@gateway/links/folder';

/** A silent machine passes its link checks, and stalls on a file until its mode changes. */
export type MachineMode = 'working' | 'silent' | 'offline';

interface MachinesOptions {
  settings: ProjectSettings;
  login: { email: string; password: string };
  machineCodes: string[];
  folder: string;
  log?: Logger;
}

export type StandInMachines = Awaited<ReturnType<typeof startMachines>>;

function standInMachine(folder: string) {
  const real = folderLink(folder);
  const changes = new EventEmitter();
  let mode: MachineMode = 'working';

  function needPower() {
    if (mode === 'offline') throw new Error('The machine is switched off.');
  }

  const link: Link = {
    close: real.close,
    async visit(work, signal) {
      needPower();
      return real.visit(storage => {
        async function write(name: string, bytes: Uint8Array) {
          while (mode === 'silent') await once(changes, 'mode', { signal });
          needPower();
          await storage.write(name, bytes);
        }
        return work({ ...storage, write });
      }, signal);
    },
  };

  function setMode(next: MachineMode) {
    mode = next;
    changes.emit('mode');
  }
  return { link, setMode };
}

/** Runs the real gateway on stand-in machines, each of which is a folder under `folder`. */
export async function startMachines(options: MachinesOptions) {
  const { settings, login, machineCodes, folder, log = pino({ enabled: false }) } = options;
  const folderOf = (code: string) => join(folder, code);
  await Promise.all(machineCodes.map(code => mkdir(folderOf(code), { recursive: true })));

  const cloud = openCloud({ project: settings, login });
  await cloud.signIn();
  const machines = machineCodes.map(code => ({ code, ...standInMachine(folderOf(code)) }));
  const gateway = startGateway({ cloud, machines, instanceId: 'stand-in', log });
  await gateway.checkLinks();

  return {
    folderOf,
    /** Resolves once the server knows. */
    async setMode(code: string, mode: MachineMode) {
      const machine = machines.find(standIn => standIn.code === code);
      if (!machine) throw new Error(`There is no stand-in machine ${code}.`);
      machine.setMode(mode);
      await gateway.checkLinks();
    },
    stop: gateway.stop,
  };
}

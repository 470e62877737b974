import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runCommand } from './command';
import { startEmulators } from './emulators';
import { findChromium } from './prerequisites';
import { serveBuild } from './web/vite';

async function npx(...command: string[]): Promise<number> {
  const [code] = await once(spawn('npx', command, { stdio: 'inherit' }), 'exit');
  return code ?? 1;
}

// Starts what the server or the browser tests need, and runs them with any further arguments.
runCommand(async atExit => {
  const [suite, ...args] = process.argv.slice(2);
  if (suite === 'server') {
    atExit((await startEmulators({ only: ['auth', 'firestore'] })).stop);
    return npx('jest', ...args, '--maxWorkers=3', '--selectProjects=server');
  }

  findChromium();
  const started = [startEmulators(), serveBuild('dev/web')];
  await Promise.all(started.map(async service => atExit((await service).stop)));
  return npx('playwright', 'test', ...args);
});

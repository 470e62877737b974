import { createServer, mergeConfig } from 'vite';
import { runCommand } from './command';
import { seedDemoShop } from './demo';
import { LOGINS } from './demo/cast';
import { demoMachines, MACHINES_FOLDER } from './demoMachines';
import { APP_PORT, emulatorEnv, HOST } from './emulatorEnv';
import { startEmulators, warmFunctions } from './emulators';
import { needFreePort } from './prerequisites';
import { viteConfig } from './web/vite';

const welcome = () => `
Torchside is at http://${HOST}:${APP_PORT}

${LOGINS.map(({ role, email, password }) => `  ${role.padEnd(13)}${email.padEnd(30)}${password}`).join('\n')}

Programs sent to a machine land in ${MACHINES_FOLDER}. To add a job of your own:

  npm run office -- --emulator import-job PROGRAM --material S355J2 --thickness 10 --plate 1500x1000 --workshop W1 --project P-2601

Ctrl-C stops everything.`;

runCommand(async atExit => {
  await needFreePort(APP_PORT, 'the app');
  Object.assign(process.env, emulatorEnv());
  const machines = demoMachines();

  // Vite prepares its libraries while Java starts.
  const [emulators, vite] = await Promise.all([
    startEmulators({ lan: process.argv.includes('--lan') }),
    createServer(mergeConfig(viteConfig('dev/web'), { plugins: [machines.panelRoute] })).then(
      server => server.listen(),
    ),
  ]);
  [emulators.stop, vite.close, machines.stop].forEach(atExit);

  await Promise.all([seedDemoShop(), warmFunctions(['reportLinks', 'checkIn', 'getMedia'])]);
  await machines.start();
  console.log(welcome());

  await warmFunctions();
  return new Promise(() => {});
});

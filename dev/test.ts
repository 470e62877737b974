import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runCommand } from './command';
import { seedDemoShop } from './demo';
import { emulatorEnv } from './emulatorEnv';
import { startEmulators, warmFunctions } from './emulators';
import { findChromium } from './prerequisites';
import { serveBuild } from './web/vite';

/** Runs `npx ...args` with this process's terminal, and returns its exit code. */
async function runNpx(...args: string[]): Promise<number> {
  // Vite's build sets NODE_ENV to `production` in this process.
  const env = { ...process.env, NODE_ENV: 'test' };
  const [exitCode] = await once(spawn('npx', args, { stdio: 'inherit', env }), 'exit');
  return exitCode ?? 1;
}

// Usage: test.ts server|e2e [runner arguments]. It starts the services that the suite needs.
runCommand(async atExit => {
  const [suite, ...runnerArgs] = process.argv.slice(2);
  // In a run of a few minutes, the JVM's optimizing compiler costs more CPU time than it saves.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

  if (suite === 'server') {
    atExit((await startEmulators({ only: ['auth', 'firestore'] })).stop);
    return runNpx('jest', ...runnerArgs, '--selectProjects=server');
  }

  findChromium();
  Object.assign(process.env, emulatorEnv());
  const services = [startEmulators(), serveBuild('dev/web')];
  await Promise.all(services.map(async service => atExit((await service).stop)));
  await Promise.all([seedDemoShop(), warmFunctions()]);

  // Arguments select Playwright tests, so the Jest screen tests run only without any.
  if (runnerArgs.length > 0) return runNpx('playwright', 'test', ...runnerArgs);
  return (await runNpx('jest', 'test/screens')) || runNpx('playwright', 'test');
});

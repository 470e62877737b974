import { dirname, resolve } from 'node:path';
import { program } from 'commander';
import { setLogLevel } from 'firebase/firestore';
import pino from 'pino';
import { checkSetup } from './check';
import { openCloud } from './cloud';
import { instanceIdOf, readConfig } from './config';
import { messageOf } from './failure';
import { startGateway, type GatewayOptions } from './gateway';
import { createLink } from './links';
import { untilAnswered } from './patience';

type Setup = Omit<GatewayOptions, 'log'>;

function setUp(configFile: string): Setup {
  const config = readConfig(configFile);
  const machines = config.machines.map(machine => ({
    code: machine.code,
    link: createLink(machine, dirname(configFile)),
  }));
  return { cloud: openCloud(config), machines, instanceId: instanceIdOf(configFile) };
}

async function check(setup: Setup): Promise<boolean> {
  const findings = await checkSetup(setup);
  const width = Math.max(...findings.map(({ subject }) => subject.length));
  for (const { passed, subject, text } of findings) {
    console.log(`${passed ? 'ok    ' : 'FAILED'}  ${subject.padEnd(width)}  ${text}`);
  }
  return findings.every(({ passed }) => passed);
}

async function serve(setup: Setup): Promise<void> {
  const log = pino({
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: level => ({ level }) },
  });
  // The gateway reports a lost connection itself, once, and not at each of the SDK's retries.
  setLogLevel('silent');
  log.info('Signing in. With no network, this waits for one.');
  await untilAnswered(new AbortController().signal, setup.cloud.signIn);
  const gateway = startGateway({ ...setup, log });

  await new Promise(stop => process.on('SIGINT', stop).on('SIGTERM', stop));
  log.info('Stopping, after the deliveries in hand.');
  await gateway.stop();
  log.info('Stopped.');
}

program
  .name('npm run gateway --')
  .description("Delivers dispatched programs to a workshop's cutting machines.")
  .argument('<config>', 'the JSON file that names the project, the login and the machines')
  .option('--check', 'try the login and every link, then exit')
  .showHelpAfterError()
  .action(async (config: string, options: { check?: boolean }) => {
    // npm runs a script in the project's root, wherever the command was typed.
    const setup = setUp(resolve(process.env.INIT_CWD ?? '', config));
    if (options.check) process.exit((await check(setup)) ? 0 : 1);
    await serve(setup);
    process.exit(0);
  })
  .parseAsync()
  .catch(error => {
    console.error(messageOf(error));
    process.exit(1);
  });

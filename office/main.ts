import { Command } from 'commander';
import { Refusal } from '@core/refusal';
import { InputError } from './csv/InputError';
import { importJobCommand, inspectCommand } from './jobs/commands';
import { LOCAL_PROJECT, reachProject } from './project';
import { importCommand, passwordLinkCommand } from './tables/commands';

const office = new Command('office')
  .description("Sets up a shop in Torchside and feeds it, with the administrator's credentials.")
  .option('--emulator [project]', `use this computer's emulators (default: ${LOCAL_PROJECT})`)
  .addCommand(importJobCommand)
  .addCommand(inspectCommand)
  .addCommand(importCommand)
  .addCommand(passwordLinkCommand)
  .hook('preAction', async (root, command) => {
    if (command.name() !== 'inspect') await reachProject(root.opts().emulator);
  });

for (const command of office.commands) command.configureHelp({ showGlobalOptions: true });

/** Otherwise `--emulator import …` would take "import" for the project. */
const withDefaultProject = (word: string, at: number, words: string[]) =>
  /^--emulator=?$/.test(word) && !/^demo-[\w-]+$/.test(words[at + 1] ?? '')
    ? `--emulator=${LOCAL_PROJECT}`
    : word;

/** The file system's and Firebase's errors carry a code. Any other is a bug, and keeps its stack. */
const explainsItself = (error: Error) =>
  error instanceof InputError || error instanceof Refusal || 'code' in error;

// npm moves to the project's root, but paths are typed from where the user stands.
if (process.env.npm_lifecycle_event === 'office') process.chdir(process.env.INIT_CWD ?? '.');

office.parseAsync(process.argv.map(withDefaultProject)).catch((error: Error) => {
  console.error(explainsItself(error) ? error.message : error);
  process.exit(1);
});

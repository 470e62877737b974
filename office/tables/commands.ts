import { readFile } from 'node:fs/promises';
import { Argument, Command } from 'commander';
import { InputError, quoted } from '../csv/InputError';
import { KINDS, type Imported, type Kind } from './kinds';

function report(kind: Kind, { added, changed, unchanged, ignored, links = [] }: Imported) {
  console.log(`${kind}: ${added} added, ${changed} changed, ${unchanged} unchanged.`);
  if (ignored.length > 0) console.log(`Columns not read: ${ignored.map(quoted).join(', ')}.`);
  if (links.length > 0) console.log('Give each person their link, with which they set a password:');
  for (const { email, link } of links) console.log(`${email}\t${link}`);
}

// The actions load the store only when they run: `inspect` starts faster without the Admin SDK.

export const importCommand = new Command('import')
  .description('add or update records from a CSV file')
  .addArgument(new Argument('<kind>', 'what the file holds').choices(KINDS))
  .argument('<file>', 'a CSV file with the columns of docs/imports.md')
  .action(async (kind: Kind, file: string) => {
    const bytes = await readFile(file).catch(({ code }) => {
      throw new InputError(
        code === 'ENOENT' ? `There is no file ${file}.` : `${file} cannot be read (${code}).`,
      );
    });
    const { importTable } = await import('./importTable');
    try {
      report(kind, await importTable(kind, bytes));
    } catch (error) {
      if (error instanceof InputError)
        error.message = `${file}: ${error.message} Nothing was written.`;
      throw error;
    }
  });

export const passwordLinkCommand = new Command('password-link')
  .description('print a new link with which a user sets their password')
  .argument('<email>', 'the address that they sign in with')
  .action(async (email: string) => {
    const { newPasswordLink } = await import('./accounts');
    console.log(await newPasswordLink(email));
  });

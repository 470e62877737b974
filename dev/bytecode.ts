import { execFile } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

const ROOT = path.dirname(__dirname);
const OUTPUT = path.join(ROOT, '.dev', 'bundle');
const NEVER_SHIPPED = ['dev', 'test', 'bench'];

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const run = (program: string, args: string[]) => promisify(execFile)(program, args, { cwd: ROOT });

/** Builds a platform's code as its release build would, and gives the bytecode's size in bytes. */
export async function buildBytecode(platform: PhonePlatform): Promise<number> {
  const bundle = path.join(OUTPUT, `${platform}.bundle`);
  const sourceMap = `${bundle}.map`;
  const bytecode = path.join(OUTPUT, `${platform}.hbc`);
  await mkdir(OUTPUT, { recursive: true });

  await run(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode leave minifying to Hermes too.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
  ]);
  await refuseDevCode(sourceMap);

  const hermesc = require.resolve(`hermes-compiler/hermesc/${HERMESC[process.platform]}`);
  await run(hermesc, ['-O', '-w', '-output-source-map', '-emit-binary', '-out', bytecode, bundle]);
  return (await stat(bytecode)).size;
}

async function refuseDevCode(sourceMap: string): Promise<void> {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMap, 'utf8'));
  const strays = sources
    .map(source => path.relative(ROOT, path.resolve(ROOT, source)))
    .filter(source => NEVER_SHIPPED.includes(source.split(path.sep)[0]));
  if (strays.length > 0) {
    throw new Error(`The app imports code that must not ship: ${strays.join(', ')}`);
  }
}

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// The CLI's discovery process does not inherit this, and would probe a cloud metadata address.
const BANNER = "--banner:js=process.env.METADATA_SERVER_DETECTION='none';";
const BENCHMARK_BASELINE =
  "--footer:js=Object.assign(module.exports, require('../../dev/bareCall'));";

/** The emulator's build. A deploy builds again, without these two additions. */
export const buildFunctions = () =>
  promisify(execFile)('npm', ['run', '-s', 'build:functions', '--', BANNER, BENCHMARK_BASELINE]);

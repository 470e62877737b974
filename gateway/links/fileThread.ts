import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

type FileCall = 'readdirSync' | 'readFileSync' | 'writeFileSync' | 'renameSync' | 'unlinkSync';

const THREAD = `
  const fs = require('node:fs');
  const { parentPort } = require('node:worker_threads');
  parentPort.on('message', ({ name, args }) => {
    try {
      parentPort.postMessage({ result: fs[name](...args) });
    } catch ({ message, code }) {
      parentPort.postMessage({ error: { message, code } });
    }
  });
`;

/**
 * Makes file calls, one at a time, on a thread of their own. A call to a dead share can block for
 * minutes, and Node shares four threads among all such calls: four machines switched off would
 * otherwise stall the rest.
 */
export function startFileThread() {
  const thread = new Worker(THREAD, { eval: true, execArgv: [] });
  return {
    async call<Result = void>(name: FileCall, ...args: unknown[]): Promise<Result> {
      thread.postMessage({ name, args });
      const [{ result, error }] = await once(thread, 'message');
      if (error) throw Object.assign(new Error(error.message), { code: error.code });
      return result;
    },
    stop: () => void thread.terminate(),
  };
}

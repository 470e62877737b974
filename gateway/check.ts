import { sameName } from '@core/dispatch/rules';
import { messageOf } from './failure';
import type { GatewayOptions } from './gateway';
import { MachineLine } from './machineLine';

export interface Finding {
  subject: string;
  passed: boolean;
  text: string;
}

const attempt = (subject: string, work: () => Promise<string>): Promise<Finding> =>
  work().then(
    text => ({ subject, passed: true, text }),
    error => ({ subject, passed: false, text: messageOf(error) }),
  );

/** Tries the account and every link. It claims no dispatch, and marks no machine online. */
export async function checkSetup({ cloud, machines }: Pick<GatewayOptions, 'cloud' | 'machines'>) {
  let knownCodes: string[] | undefined;
  const server = await attempt('Server', async () => {
    await cloud.signIn();
    knownCodes = (await cloud.api.call('reportLinks', { checks: [] })).machineCodes.toSorted();
    return `Signed in. The workshop's machines: ${knownCodes.join(', ') || 'none'}.`;
  });

  const links = machines.map(({ code, link }) =>
    attempt(code, async () => {
      if (knownCodes && !knownCodes.some(known => sameName(known, code))) {
        throw new Error('The workshop has no machine with this code.');
      }
      // Under an id of its own, so that a running gateway does not clear the sample away.
      await new MachineLine(code, link, 'check').rehearse();
      return 'Wrote, read back, renamed and removed a test file.';
    }),
  );
  return [server, ...(await Promise.all(links))];
}

import { HttpsError, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { calls, type CallName } from '@core/calls';
import { Refusal } from '@core/refusal';
import { region } from '../torchside.config.json';
import { failOverdueDispatches } from './dispatch/sweep';
import { serve } from './serve';
import type { Credentials } from './shared/caller';
import { createRateLimit } from './shared/rateLimit';

const countCall = createRateLimit(Date.now);

// The memory is for a 20 MB file, which passes through in several copies.
const callable = (name: CallName) =>
  onCall({ region, memory: '1GiB', maxInstances: 10 }, async ({ auth, data }) => {
    if (auth) countCall(auth.uid);
    try {
      return await serve(name, { auth: auth as Credentials | undefined, data }, Date.now);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { message, reason, facts } = error;
      throw new HttpsError('failed-precondition', message, { reason, facts });
    }
  });

// Firebase deploys each export under its name, and the names are those of the call table.
module.exports = {
  ...Object.fromEntries((Object.keys(calls) as CallName[]).map(name => [name, callable(name)])),
  sweepDispatches: onSchedule({ region, schedule: 'every 1 minutes' }, async () => {
    await failOverdueDispatches(Date.now);
  }),
};

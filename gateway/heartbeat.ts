import type { Logger } from 'pino';
import type { Api } from '@api/client';
import type { LinkCheck } from '@core/dispatch/calls';
import type { Dispatch } from '@core/dispatch/records';
import { sameName } from '@core/dispatch/rules';
import { messageOf } from './failure';
import type { MachineLine } from './machineLine';

// A check is free, and a report costs a Firestore write for each machine. Together they leave 30 s
// of a machine's 90 s online for a report that must be made again.
const CHECK_EVERY_MS = 15_000;
export const REPORT_EVERY_MS = 45_000;
const FIRST_RETRY_MS = 2_000;

interface HeartbeatOptions {
  lines: MachineLine[];
  api: Api;
  log: Logger;
  onAnswer(active: Dispatch[]): void;
  onSilence(): void;
}

const linkCheckOf = ({ code, passedAt }: MachineLine): LinkCheck => ({
  machineCode: code,
  passedMsAgo: passedAt === null ? null : Math.round(performance.now() - passedAt),
});

/** Checks each link, and reports to the server: at once on a change, and otherwise seldom. */
export function startHeartbeat({ lines, api, log, onAnswer, onSilence }: HeartbeatOptions) {
  /** What each line's last check found: its error's text, or null. */
  const problems = new Map<MachineLine, string | null>();
  /** A failed link is reported once, so that a second gateway that reaches the machine prevails. */
  let reportedDown: string[] = [];
  let isFirstAnswer = true;
  let missed = 0;
  let stopped = false;
  let lastReport = Promise.resolve();
  let waitingReport: Promise<void> | null = null;
  let reportTimer: ReturnType<typeof setTimeout> | undefined;

  function warnOfUnknown(machineCodes: string[]) {
    for (const { code } of lines) {
      if (machineCodes.some(known => sameName(known, code))) continue;
      log.warn({ machine: code }, 'The workshop has no machine with this code.');
    }
  }

  async function send() {
    const all = lines.filter(line => problems.has(line) || line.passedAt).map(linkCheckOf);
    const down = all.filter(({ passedMsAgo }) => passedMsAgo === null);
    const checks = all.filter(
      one => !(down.includes(one) && reportedDown.includes(one.machineCode)),
    );
    try {
      const { machineCodes, active } = await api.call('reportLinks', { checks });
      if (isFirstAnswer || missed > 0) log.info('Connected to the server.');
      if (isFirstAnswer) warnOfUnknown(machineCodes);
      reportedDown = down.map(({ machineCode }) => machineCode);
      isFirstAnswer = false;
      missed = 0;
      onAnswer(active);
    } catch (error) {
      if (missed++ === 0) log.error(`Lost the server, and will keep trying: ${messageOf(error)}`);
      onSilence();
    }
  }

  /** Reports go one at a time, so that an old one never overtakes a new one. */
  function report(): Promise<void> {
    waitingReport ??= lastReport = lastReport.then(async () => {
      waitingReport = null;
      clearTimeout(reportTimer);
      if (stopped) return;
      await send();
      const pause = missed > 0 ? FIRST_RETRY_MS * 2 ** (missed - 1) : REPORT_EVERY_MS;
      reportTimer = setTimeout(report, Math.min(pause, REPORT_EVERY_MS));
    });
    return waitingReport;
  }

  async function check(line: MachineLine) {
    const problem = await line.check().then(() => null, messageOf);
    const changed = !problems.has(line) || !problems.get(line) !== !problem;
    problems.set(line, problem);
    if (!changed || stopped) return;
    if (problem) log.warn({ machine: line.code }, `Offline: ${problem}`);
    else log.info({ machine: line.code }, 'Online.');
    void report();
  }

  const checkTimer = setInterval(() => lines.forEach(check), CHECK_EVERY_MS);
  lines.forEach(check);

  return {
    async checkNow(some = lines) {
      await Promise.all(some.map(check));
      await report();
    },
    /** Tells the server that the machines are out of reach, so that nobody sends to them in vain. */
    async stop() {
      stopped = true;
      clearInterval(checkTimer);
      await lastReport;
      clearTimeout(reportTimer);
      const checks = lines.map(({ code }) => ({ machineCode: code, passedMsAgo: null }));
      await api.call('reportLinks', { checks }, FIRST_RETRY_MS).catch(() => {});
    },
  };
}

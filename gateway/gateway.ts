import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { within } from '@api/unanswered';
import type { Dispatch } from '@core/dispatch/records';
import { ACKNOWLEDGE_WITHIN_MS, sameName } from '@core/dispatch/rules';
import type { Cloud } from './cloud';
import { carry } from './courier';
import { messageOf } from './failure';
import { startHeartbeat } from './heartbeat';
import type { Link } from './links';
import { startListener } from './listener';
import { MachineLine } from './machineLine';

/** How long a stop waits for the deliveries in hand. The next start recovers any that are left. */
const FINISH_WITHIN_MS = 10_000;

export interface GatewayOptions {
  /** Already signed in. The gateway closes it, and the links, when it stops. */
  cloud: Cloud;
  machines: { code: string; link: Link }[];
  instanceId: string;
  log: Logger;
}

export interface Gateway {
  /** Checks every link now, and resolves once the server has been told. */
  checkLinks(): Promise<void>;
  stop(): Promise<void>;
}

export function startGateway({ cloud, machines, instanceId, log }: GatewayOptions): Gateway {
  const { api } = cloud;
  const claim = { instanceId, runId: randomUUID() };
  const lines = machines.map(({ code, link }) => new MachineLine(code, link, instanceId));
  /** Kept until each one's deadline has passed, so that none is taken twice. */
  const taken = new Map<string, { done: Promise<void>; forget(): void }>();
  let phase: 'starting' | 'running' | 'stopping' = 'starting';

  function take(dispatch: Dispatch, line: MachineLine) {
    const errandLog = log.child({ machine: line.code, job: dispatch.jobNo, dispatch: dispatch.id });
    const errand = new AbortController();
    const timer = setTimeout(forget, ACKNOWLEDGE_WITHIN_MS);
    function forget() {
      clearTimeout(timer);
      errand.abort();
      taken.delete(dispatch.id);
    }

    const { passedAt } = line;
    const done = carry({ dispatch, line, claim, api, log: errandLog, signal: errand.signal })
      .catch(error => errandLog.error(`Left unanswered: ${messageOf(error)}`))
      .then(() => {
        // The link has not proved itself, and the operator is about to choose a machine again.
        if (line.passedAt === passedAt && phase === 'running') void heartbeat.checkNow([line]);
      });
    taken.set(dispatch.id, { done, forget });
  }

  /** Takes what waits for our machines and, at the start, what an earlier run held. */
  function takeOurs(active: Dispatch[]): { tookAny: boolean } {
    if (phase === 'stopping') return { tookAny: false };
    const before = taken.size;
    for (const dispatch of active) {
      const line = lines.find(({ code }) => sameName(code, dispatch.machineCode));
      const orphaned = phase === 'starting' && dispatch.claim?.instanceId === instanceId;
      const waiting = dispatch.status === 'queued' || orphaned;
      if (line && waiting && !taken.has(dispatch.id)) take(dispatch, line);
    }
    phase = 'running';
    return { tookAny: taken.size > before };
  }

  const listener = startListener(cloud, log, takeOurs);
  const heartbeat = startHeartbeat({
    lines,
    api,
    log,
    // A router can drop the listener's connection without a word. Missed work is how that shows.
    onAnswer: active => takeOurs(active).tookAny && listener.reconnect(),
    onSilence: listener.reconnect,
  });

  return {
    checkLinks: () => heartbeat.checkNow(),
    async stop() {
      phase = 'stopping';
      listener.stop();
      const finishing = [...taken.values()].map(({ done }) => done);
      await within(FINISH_WITHIN_MS, Promise.all([heartbeat.stop(), ...finishing])).catch(() => {});
      taken.forEach(({ forget }) => forget());
      lines.forEach(line => line.close());
      await cloud.close();
    },
  };
}

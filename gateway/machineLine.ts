import { randomBytes } from 'node:crypto';
import { deliver, type Program } from './deliver';
import { hashOf } from './hash';
import type { Link, MachineStorage } from './links';
import { timeLimit, unlessAborted, type TimeLimit } from './patience';

const CHECK_WITHIN_MS = 10_000;

/** The gateway's line to one machine. Visits take turns, since many controls allow only one. */
export class MachineLine {
  /** When the link last worked, by `performance.now()`. Null after a failed check. */
  passedAt: number | null = null;

  private lastVisit: Promise<unknown> = Promise.resolve();
  private checking: Promise<void> | null = null;
  private deliveries = 0;
  private mayHoldLeftovers = true;
  /** Starts this line's temporary names, so that it clears away no one else's. */
  private readonly mark: string;

  constructor(
    readonly code: string,
    private readonly link: Link,
    instanceId: string,
  ) {
    this.mark = `T${hashOf(instanceId + code).slice(0, 3)}`.toUpperCase();
  }

  async deliver(program: Program, limit: TimeLimit): Promise<void> {
    const delivery = this.visit(limit.signal, async storage => {
      try {
        await deliver(storage, program, this.temporaryName(), limit);
      } catch (error) {
        this.mayHoldLeftovers = true;
        throw error;
      }
    });
    this.deliveries++;
    await unlessAborted(limit.signal, delivery).finally(() => this.deliveries--);
    this.passedAt = performance.now();
  }

  /** Rejects unless the folder can be listed. It writes nothing, to spare the control's flash. */
  async check(): Promise<void> {
    // A delivery under way will soon tell as much.
    if (this.deliveries > 0) return;
    const signal = AbortSignal.timeout(CHECK_WITHIN_MS);
    // Checks do not pile up behind one that is stuck.
    this.checking ??= this.visit(signal, storage => this.lookAround(storage)).finally(() => {
      this.checking = null;
    });
    try {
      await unlessAborted(signal, this.checking);
      this.passedAt = performance.now();
    } catch (error) {
      this.passedAt = null;
      throw error;
    }
  }

  /** Takes a small file through every step of a delivery, then removes it. */
  async rehearse(): Promise<void> {
    // Every byte value is in it, so a link that changes line ends is found out.
    const bytes = Uint8Array.from({ length: 256 }, (_, value) => value);
    const sample = { fileName: this.temporaryName(), programKey: hashOf(bytes), bytes };
    const limit = timeLimit(CHECK_WITHIN_MS);
    const rehearsal = this.visit(limit.signal, async storage => {
      await deliver(storage, sample, this.temporaryName(), limit);
      await storage.remove(sample.fileName);
    });
    await unlessAborted(limit.signal, rehearsal);
  }

  close(): void {
    this.link.close?.();
  }

  private visit(signal: AbortSignal, work: (storage: MachineStorage) => Promise<void>) {
    const visit = this.lastVisit.then(() => {
      signal.throwIfAborted();
      return this.link.visit(work, signal);
    });
    this.lastVisit = visit.catch(() => {});
    return visit;
  }

  /** Fits DOS's eight characters and three, which any control takes. */
  private temporaryName() {
    return `${this.mark}${randomBytes(2).toString('hex').toUpperCase()}.TMP`;
  }

  private async lookAround(storage: MachineStorage) {
    const names = await storage.list();
    if (!this.mayHoldLeftovers) return;
    this.mayHoldLeftovers = false;
    const leftover = new RegExp(`^${this.mark}[0-9A-F]{4}\\.TMP$`, 'i');
    for (const name of names.filter(listed => leftover.test(listed))) {
      // A file that cannot be removed yet is no reason to call the machine offline.
      await storage.remove(name).catch(() => {
        this.mayHoldLeftovers = true;
      });
    }
  }
}

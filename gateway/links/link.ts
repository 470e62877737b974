/** The folder that a machine loads its programs from. Names never hold a path. */
export interface MachineStorage {
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array>;
  /** Resolves once the file is flushed and closed. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  rename(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** One way of reaching a machine. */
export interface Link {
  /** Connects, does the work and hangs up. A link that can be cut is cut when the signal aborts. */
  visit<Result>(
    work: (storage: MachineStorage) => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result>;
  /** Frees what the link keeps between visits. */
  close?(): void;
}

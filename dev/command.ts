type Stop = () => Promise<unknown>;

/**
 * Runs a command that starts other processes. Whether it ends, fails or gets Ctrl-C, all that it
 * gave to `atExit` is stopped, last first, and a failure is one line.
 */
export function runCommand(main: (atExit: (stop: Stop) => void) => Promise<number>): void {
  const stops: Stop[] = [];
  let exiting = false;

  async function exit(code: number, error?: Error) {
    if (exiting) return;
    exiting = true;
    if (error) console.error(error.message);
    for (const stop of stops.reverse()) await stop().catch(() => {});
    process.exit(code);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exit(130));
  main(stop => stops.push(stop)).then(exit, error => exit(1, error));
}

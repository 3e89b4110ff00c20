import { execa } from 'execa';

const FORCE_KILL_DELAY_MS = 5000;

export interface ProcessDefinition {
  name: string;
  /** The executable is run without a shell, and may be in node_modules/.bin. */
  command: [executable: string, ...arguments_: string[]];
  directory?: string;
  environment?: Record<string, string>;
}

/** Long-running child processes that log to one destination and stop together. */
export class ProcessGroup {
  private readonly stopController = new AbortController();
  private readonly exits: Promise<void>[] = [];

  constructor(private readonly writeLog: (line: string) => void) {}

  /** Aborted by `stopProcesses`, or when any process exits; the reason then names that process. */
  get stopSignal(): AbortSignal {
    return this.stopController.signal;
  }

  startProcess(definition: ProcessDefinition): void {
    this.exits.push(this.runProcess(definition));
  }

  async stopProcesses(): Promise<void> {
    this.stopController.abort();
    await Promise.all(this.exits);
  }

  private async runProcess({
    name,
    command,
    directory,
    environment,
  }: ProcessDefinition): Promise<void> {
    const [executable, ...commandArguments] = command;
    const subprocess = execa(executable, commandArguments, {
      cwd: directory,
      env: environment,
      preferLocal: true,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
      cancelSignal: this.stopSignal,
      forceKillAfterDelay: FORCE_KILL_DELAY_MS,
    });
    for await (const line of subprocess.iterable({ from: 'all' })) {
      this.writeLog(`[${name}] ${line}`);
    }
    const { exitCode, signal } = await subprocess;
    this.stopController.abort(new Error(`process ${name} exited (status=${exitCode ?? signal})`));
  }
}

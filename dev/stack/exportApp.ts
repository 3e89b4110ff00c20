import { execa } from 'execa';

interface ExportOptions {
  projectDirectory: string;
  outputDirectory: string;
  flags: string[];
  environment?: Record<string, string>;
}

/** Runs `expo export` without network access. Its output is part of the error if it fails. */
export async function exportApp({
  projectDirectory,
  outputDirectory,
  flags,
  environment,
}: ExportOptions): Promise<void> {
  await execa('expo', ['export', '--output-dir', outputDirectory, ...flags], {
    cwd: projectDirectory,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...environment },
    preferLocal: true,
    stdin: 'ignore',
  });
}

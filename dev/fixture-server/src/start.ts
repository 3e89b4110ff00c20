import { listenOnPort } from './listenOnPort';
import { startMailCatcher } from './mailCatcher';
import { createFixtureServer } from './server';

interface StartOptions {
  host: string;
  port: number;
  publicUrl: string;
  apiUrl: string;
  stateDirectory: string;
}

interface RunningFixtureServer {
  /** The settings that send the real server's mail and pushes to the mocks. */
  serverEnvironment: Record<string, string>;
  close: () => Promise<void>;
}

export async function startFixtureServer({
  host,
  port,
  publicUrl,
  apiUrl,
}: StartOptions): Promise<RunningFixtureServer> {
  const mailCatcher = await startMailCatcher();
  const server = createFixtureServer({ publicUrl, apiUrl, mockRouters: [mailCatcher.router] });
  await listenOnPort(server, { host, port });

  return {
    serverEnvironment: { SMTP_URL: `smtp://127.0.0.1:${mailCatcher.smtpPort}` },
    close: async () => {
      server.close().closeAllConnections();
      mailCatcher.close();
    },
  };
}

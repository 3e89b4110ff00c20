import { listenOnPort } from './listenOnPort';
import { startMailCatcher } from './mailCatcher';
import { startPushMocks } from './push/startPushMocks';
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
  close: () => void;
}

export async function startFixtureServer({
  host,
  port,
  publicUrl,
  apiUrl,
  stateDirectory,
}: StartOptions): Promise<RunningFixtureServer> {
  const mailCatcher = await startMailCatcher();
  const pushMocks = await startPushMocks({ stateDirectory });
  const mockRouters = [mailCatcher.router, pushMocks.router];
  const server = createFixtureServer({ publicUrl, apiUrl, mockRouters });
  await listenOnPort(server, { host, port });

  return {
    serverEnvironment: {
      ...pushMocks.serverEnvironment,
      SMTP_URL: `smtp://127.0.0.1:${mailCatcher.smtpPort}`,
    },
    close: () => {
      server.close().closeAllConnections();
      mailCatcher.close();
      pushMocks.close();
    },
  };
}

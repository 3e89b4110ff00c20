import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listenOnPort } from '@fanari/fixture-server/src/listenOnPort';
import express from 'express';

import { exportApp } from './exportApp';
import { DEV_APP_DIRECTORY } from './paths';

interface WebApp {
  url: string;
  close: () => Promise<void>;
}

/** Exports the dev app for the browser, and serves it on a free port. */
export async function serveWebExport(): Promise<WebApp> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fanari-web-'));
  await exportApp({
    projectDirectory: DEV_APP_DIRECTORY,
    outputDirectory,
    flags: ['--platform', 'web'],
  });

  const app = express();
  app.use(express.static(outputDirectory, { dotfiles: 'allow' }));
  app.use((_request, response) => response.sendFile('index.html', { root: outputDirectory }));
  const server = createServer(app);
  const port = await listenOnPort(server, { host: '127.0.0.1', port: 0 });

  return {
    url: `http://localhost:${port}`,
    close: async () => {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

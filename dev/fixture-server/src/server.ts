import { createServer, type Server } from 'node:http';
import type { Socket } from 'node:net';

import cors from 'cors';
import express, { type ErrorRequestHandler, type Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { z } from 'zod';

import { createControlRouter } from './controlRoutes';
import { FaultSwitches } from './faults';
import { CONTROL_PAGE_DIRECTORY, MEDIA_DIRECTORY } from './paths';
import { recordTypeSchema } from './records';
import { RecordStore } from './recordStore';
import { createCameraRouter } from './streams/cameraStream';
import { createRadioRouter } from './streams/radioStream';

interface FixtureServerOptions {
  /** This server's origin as a phone reaches it; media URLs start with it. */
  publicUrl: string;
  /** The origin of the real API, to which /api/* is forwarded. */
  apiUrl: string;
  /** The control routes of the mail catcher and the push mocks. */
  mockRouters: Router[];
}

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) {
    response.status(422).json({ code: 'validation_error', detail: z.prettifyError(error) });
  } else {
    next(error);
  }
};

export function createFixtureServer({
  publicUrl,
  apiUrl,
  mockRouters,
}: FixtureServerOptions): Server {
  const store = new RecordStore(publicUrl);
  const faults = new FaultSwitches();
  const apiProxy = createProxyMiddleware({
    target: apiUrl,
    pathFilter: '/api/',
    pathRewrite: { '^/api': '' },
  });

  const app = express();
  app.use(cors({ exposedHeaders: ['ETag', 'X-Data-Updated-At'], maxAge: 600 }));
  app.use('/api', faults.createMiddleware('api'));
  app.use(apiProxy);
  app.get('/sources/:type', faults.createMiddleware('sources'), (request, response) => {
    response.json(store.listRecords(recordTypeSchema.parse(request.params.type)));
  });
  app.use('/media', express.static(MEDIA_DIRECTORY, { maxAge: '1h' }));
  app.use('/streams/cameras', createCameraRouter());
  app.use('/control', createControlRouter(store, faults, publicUrl));
  app.use(createRadioRouter(faults), ...mockRouters);
  app.use(express.static(CONTROL_PAGE_DIRECTORY));
  app.use(handleValidationError);

  return createServer(app).on('upgrade', (request, socket: Socket, head) => {
    if (faults.modes.api !== 'none' || !request.url?.startsWith('/api/')) {
      socket.destroy();
      return;
    }
    faults.destroyOnDrop('api', socket);
    apiProxy.upgrade(request, socket, head);
  });
}

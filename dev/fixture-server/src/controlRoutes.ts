import { json, Router } from 'express';
import { z } from 'zod';

import { faultSchema, type FaultSwitches } from './faults';
import { recordTypeSchema } from './records';
import type { RecordStore } from './recordStore';
import { SCENARIOS } from './scenarios';

// Fields are not validated here: a source may serve invalid records, and the server must skip them.
const recordListSchema = z.array(z.looseObject({}));
const scenarioNameSchema = z.enum(Object.keys(SCENARIOS));

export function createControlRouter(
  store: RecordStore,
  faults: FaultSwitches,
  publicUrl: string,
): Router {
  const router = Router().use(json({ limit: '20mb' }));

  router.get('/faults', (_request, response) => {
    response.json(faults.modes);
  });

  router.put('/faults', (request, response) => {
    faults.setFault(faultSchema.parse(request.body));
    response.json(faults.modes);
  });

  router.post('/records/:type', (request, response) => {
    const type = recordTypeSchema.parse(request.params.type);
    store.upsertRecords(type, recordListSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.put('/records/:type', (request, response) => {
    const type = recordTypeSchema.parse(request.params.type);
    store.replaceRecords(type, recordListSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.delete('/records/:type/:key', (request, response) => {
    const type = recordTypeSchema.parse(request.params.type);
    response.sendStatus(store.removeRecord(type, request.params.key) ? 204 : 404);
  });

  router.delete('/records', (_request, response) => {
    store.restoreFixtures();
    response.sendStatus(204);
  });

  router.post('/scenarios/:name', (request, response) => {
    const publishScenario = SCENARIOS[scenarioNameSchema.parse(request.params.name)];
    publishScenario(store, publicUrl);
    response.sendStatus(204);
  });

  return router;
}

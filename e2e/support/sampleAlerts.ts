import { expect } from '@playwright/test';

import type { ControlClient } from './controlClient';
import type { Sources } from './sources';

const SCENARIO_NAMES = ['breaking-story', 'strong-quake', 'theatre-event'];

/** The fixtures alone raise no alert, which would leave the lists of recent alerts empty. */
export async function raiseSampleAlerts(control: ControlClient, sources: Sources): Promise<void> {
  for (const scenarioName of SCENARIO_NAMES) {
    await control.sendRequest('POST', `/control/scenarios/${scenarioName}`);
  }
  await sources.pollSources(['articles', 'quakes', 'events']);
  await expect
    .poll(async () => (await control.getJson<unknown[]>('/api/alerts')).length)
    .toBeGreaterThanOrEqual(SCENARIO_NAMES.length);
}

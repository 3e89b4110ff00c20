import { writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { getTimeOnDay } from '@fanari/fixture-server/src/islandTime';
import { RECORD_TYPES } from '@fanari/fixture-server/src/records';
import { test as baseTest, type TestInfo } from '@playwright/test';

import type { Stack } from '../../dev/stack/stack';
import { runWithTemporaryStack } from '../../dev/stack/temporaryStack';
import { ControlClient } from './controlClient';
import { restoreSnapshot, saveSnapshot } from './databaseSnapshot';
import { Sources } from './sources';

export { expect } from '@playwright/test';

const SETUP_TIMEOUT_MS = 300_000;
const MIDNIGHT_MARGIN_MS = 180_000;

interface TestFixtures {
  control: ControlClient;
  sources: Sources;
  initialState: void;
}

interface WorkerFixtures {
  stack: Stack & { logLines: string[] };
}

/** Keeps "today" the same for a whole test, by not starting one just before island midnight. */
async function waitPastMidnight(): Promise<void> {
  const remainingMs = Date.parse(getTimeOnDay(new Date(), 1)) - Date.now();
  if (remainingMs < MIDNIGHT_MARGIN_MS) {
    await setTimeout(remainingMs);
  }
}

async function saveLogOnFailure(testInfo: TestInfo, logLines: string[]): Promise<void> {
  if (testInfo.status !== testInfo.expectedStatus) {
    await writeFile(testInfo.outputPath('server.log'), logLines.join('\n'));
  }
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  stack: [
    async ({}, provideFixture) => {
      const logLines: string[] = [];
      await runWithTemporaryStack(
        (line) => logLines.push(line),
        async (stack) => {
          await saveSnapshot(stack.databaseUrl);
          await provideFixture({ ...stack, logLines });
        },
      ).catch((cause) => {
        throw new Error(`the stack failed; its log:\n${logLines.join('\n')}`, { cause });
      });
    },
    { scope: 'worker', timeout: SETUP_TIMEOUT_MS },
  ],

  control: ({ stack }, provideFixture) => provideFixture(new ControlClient(stack.fixtureServerUrl)),

  sources: ({ stack, control }, provideFixture) =>
    provideFixture(new Sources(control, stack.databaseUrl)),

  initialState: [
    async ({ stack, control, sources }, runTest, testInfo) => {
      await waitPastMidnight();
      await restoreSnapshot(stack.databaseUrl);
      await control.resetState();
      await sources.pollSources(RECORD_TYPES);
      await runTest();
      await saveLogOnFailure(testInfo, stack.logLines.splice(0));
    },
    { auto: true, timeout: SETUP_TIMEOUT_MS },
  ],

  baseURL: ({}, provideFixture) => provideFixture(process.env.E2E_APP_URL),

  context: async ({ context, stack }, provideFixture) => {
    await context.addInitScript(
      `globalThis.FANARI_FIXTURE_SERVER_URL = ${JSON.stringify(stack.fixtureServerUrl)};`,
    );
    // A running Metro would reload the page whenever a file is saved.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});
    await provideFixture(context);
  },
});

import { findMissingPrerequisites } from '../../dev/stack/prerequisites';
import { serveWebExport } from '../../dev/stack/webApp';

/** Returns the teardown function, if there is anything to stop. */
export default async function setUpTestRun(): Promise<(() => Promise<void>) | undefined> {
  const missingPrerequisites = await findMissingPrerequisites();
  if (missingPrerequisites.length > 0) {
    throw new Error(missingPrerequisites.join('\n'));
  }
  if (process.env.E2E_APP_URL) {
    return undefined;
  }
  const webApp = await serveWebExport();
  process.env.E2E_APP_URL = webApp.url;
  return webApp.close;
}

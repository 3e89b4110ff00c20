import { buildBackoffice } from '../../dev/stack/backoffice';
import { findMissingPrerequisites } from '../../dev/stack/prerequisites';
import { serveWebExport } from '../../dev/stack/webApp';

/** Returns the teardown function. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  const missingPrerequisites = await findMissingPrerequisites();
  if (missingPrerequisites.length > 0) {
    throw new Error(missingPrerequisites.join('\n'));
  }
  const [backoffice, webApp] = await Promise.all([
    buildBackoffice(),
    process.env.E2E_APP_URL ? undefined : serveWebExport(),
  ]);
  // Every worker's server inherits the variable.
  process.env.BACKOFFICE_DIRECTORY = backoffice.directory;
  process.env.E2E_APP_URL ||= webApp?.url;
  return async () => {
    await Promise.all([backoffice.deleteFiles(), webApp?.close()]);
  };
}

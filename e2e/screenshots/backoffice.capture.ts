import {
  DESKTOP,
  PATHS_BY_GROUP,
  PHONE,
  startSession,
  test,
  waitUntilLoaded,
} from '../support/backoffice';
import { raiseSampleAlerts } from '../support/sampleAlerts';
import { isScreenSelected, saveScreenshot } from './output';

const PAGES = Object.values(PATHS_BY_GROUP)
  .flat()
  .map((path) => ({ path, name: path.replace(/\W/g, '-') || 'dashboard' }));
const VARIANTS = {
  'backoffice-desktop': DESKTOP,
  'backoffice-phone': { ...PHONE, locale: 'el-GR' },
};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);

    test('loaded', async ({ page, control, sources }) => {
      await raiseSampleAlerts(control, sources);
      // Only records without a source can be edited.
      for (const type of ['events', 'beaches', 'beach-ranks'] as const) {
        await sources.removeSource(type);
      }
      await startSession(page.request, 'administrator');

      for (const { name, path } of PAGES.filter(isScreenSelected)) {
        await page.goto(path, { waitUntil: 'networkidle' });
        await waitUntilLoaded(page);
        await saveScreenshot(page, `${variantName}/loaded/${name}.png`);
      }
    });
  });
}

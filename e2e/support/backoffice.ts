import { AxeBuilder } from '@axe-core/playwright';
import { RECORD_TYPES } from '@fanari/fixture-server/src/records';
import type { APIRequestContext, Locator, Page } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/stack/testLogins';
import { expect, test as stackTest } from './test';

export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false };

export const PATHS_BY_GROUP = {
  account: ['sign-in', 'forgot-password', 'accept-invitation#token=T', 'reset-password'],
  newsroom: ['', 'breaking', 'top-beaches', 'top-beaches?date=2099-01-01', 'import', 'unknown'],
  administration: ['sources', 'sources/new', 'sources/1', 'staff'],
  'record list': RECORD_TYPES.map((type) => `records/${type}`),
  'new record': RECORD_TYPES.map((type) => `records/${type}/new`),
  'stored record': ['records/articles/edit/turtle-nests', 'records/cameras/edit/skala'],
};

/** Runs on a desktop, with paths such as `staff` relative to the back office. */
export const test = stackTest.extend({
  ...DESKTOP,
  baseURL: ({ stack }, provideFixture) => provideFixture(stack.backofficeUrl),
});

/** Pass `page.request` to sign the page in. */
export async function startSession(
  request: APIRequestContext,
  role: keyof typeof TEST_LOGINS,
): Promise<void> {
  await expect(await request.post('/admin/auth/sign-in', { data: TEST_LOGINS[role] })).toBeOK();
}

export async function submitSignIn(
  page: Page,
  login: { email: string; password: string },
): Promise<void> {
  await getField(page, 'Email').fill(login.email);
  await getField(page, 'Password').fill(login.password);
  await getButton(page, 'Sign in').click();
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true });
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.locator('h1')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

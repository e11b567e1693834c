import { expect, type Page, test as baseTest } from '@playwright/test';

import logins from '../../dev/logins.json';
import { startApiServer } from '../../dev/scripts/apiServer';
import { ApiUser } from './ApiUser';

// Chromium logs these itself for each refused or offline request; the app cannot prevent them.
const BROWSER_NETWORK_LOG =
  /^Failed to load resource: (net::|.* status of 4)|^WebSocket connection to/;

interface Fixtures {
  /** The owner of a new, empty store. */
  owner: ApiUser;
  /** A staff member of `owner`'s store. */
  staff: ApiUser;
  sampleItemCount: number;
  /** The members of a sample store on a server of its own, which takes a few seconds to start. */
  sampleStore: { owner: ApiUser; staff: ApiUser };
  /** Another phone. */
  secondPage: Page;
}

function collectConsoleErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Every test fails if one of its pages logs an error. */
export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, use) => {
    const errors = collectConsoleErrors(page);
    await use(page);
    expect(errors).toEqual([]);
  },
  secondPage: async ({ browser }, use) => {
    const page = await (await browser.newContext()).newPage();
    const errors = collectConsoleErrors(page);
    await use(page);
    await page.context().close();
    expect(errors).toEqual([]);
  },
  owner: async ({}, use) => {
    const owner = await new ApiUser(process.env.API_URL!).authenticate('signup');
    await owner.createStore();
    await use(owner);
  },
  staff: async ({ owner }, use) => {
    const staff = await new ApiUser(owner.apiUrl).authenticate('signup');
    await staff.joinStore(owner);
    await use(staff);
  },
  sampleItemCount: [300, { option: true }],
  sampleStore: async ({ sampleItemCount }, use) => {
    const api = await startApiServer(['--temporary', '--sample-items', String(sampleItemCount)]);
    const owner = await new ApiUser(api.url, logins.ownerEmail).authenticate('login');
    const staff = await new ApiUser(api.url, logins.staffEmail).authenticate('login');
    owner.locationId = (await owner.listRecords('locations'))[0].id;
    await use({ owner, staff });
    await api.stop();
  },
});

export { expect };

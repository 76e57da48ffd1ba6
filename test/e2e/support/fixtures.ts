import {test as base, expect} from '@playwright/test';
import {buildAppUrl} from '@repside/contract/links';
import {signInSampleAccount} from '#dev/samples/signInSampleAccount';
import {SAMPLE_TEMPLATE} from '#test/support/sampleTemplate';
import {startTestStack} from '#test/support/startTestStack';
import {buildStorageState} from './buildStorageState';
import {WEB_DIRECTORY} from './exportWebApp';

export {expect};

export const test = base.extend({
  /** A server with a running worker, on this test's own copy of the sample data. */

  async stack({}, provide) {
    const stack = await startTestStack({template: SAMPLE_TEMPLATE, environment: {WEB_DIRECTORY}});
    await provide(stack);
    await stack.stop();
  },

  /**
   * `openApp(user, path, contextOptions)` opens a screen on a new device. `user` is a key of SAMPLE_ACCOUNTS, a user from a factory,
   * or null to stay signed out. An uncaught error on the page fails the test.
   */
  async openApp({stack, browser}, provide) {
    const origin = stack.context.settings.APP_URL;
    const devices = [];
    const pageErrors = [];
    await provide(async (user, path = '', contextOptions = {}) => {
      const account = typeof user === 'string' ? await signInSampleAccount(stack, user) : user;
      const device = await browser.newContext({storageState: buildStorageState(origin, account), ...contextOptions});
      devices.push(device);
      const page = await device.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(buildAppUrl(origin, path));
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(pageErrors).toEqual([]);
  },
});

import {test as base} from '@playwright/test';
import {SAMPLE_TEMPLATE} from '#test/support/sampleTemplate';
import {startTestStack} from '#test/support/startTestStack';

export {expect} from '@playwright/test';

/** For tests that need no browser, but do need the sample data, which fills the tables of every feature. */
export const test = base.extend({
  /** A server without a worker, on this test's own copy of the sample data. */
  async stack({}, provide) {
    const stack = await startTestStack({template: SAMPLE_TEMPLATE, environment: {PROCESS_ROLE: 'api'}});
    await provide(stack);
    await stack.stop();
  },
});

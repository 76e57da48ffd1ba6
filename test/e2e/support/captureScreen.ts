import path from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {REPOSITORY_DIRECTORY} from '#test/support/sampleTemplate';
import {PHONE_OPTIONS} from './browserOptions';

const OUTPUT_DIRECTORY = process.env.SCREENS_DIRECTORY ?? path.join(REPOSITORY_DIRECTORY, '.data/screens');
const ANIMATION_MS = 500;

const VARIANTS = [
  {suffix: '320', colorScheme: 'light', viewport: {width: 320, height: 844}, isAudited: false},
  {suffix: 'dark', colorScheme: 'dark', viewport: PHONE_OPTIONS.viewport, isAudited: true},
  {suffix: 'light', colorScheme: 'light', viewport: PHONE_OPTIONS.viewport, isAudited: true},
];

async function listSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().options({resultTypes: ['violations']}).analyze();
  return violations.filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves the current screen as `<name>.light.png`, `<name>.dark.png` and `<name>.320.png`, and audits it with axe. */
export async function captureScreen(page, name) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  for (const {suffix, colorScheme, viewport, isAudited} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.${suffix}.png`)});
    if (isAudited) expect.soft(await listSeriousViolations(page), `accessibility of ${name}.${suffix}`).toEqual([]);
  }
}

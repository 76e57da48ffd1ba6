// Writes fictional documents and their cases.json, for `npm run bench:documents`.
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {faker} from '@faker-js/faker/locale/en_US';
import {chromium} from '@playwright/test';
import {LAUNCH_OPTIONS} from '#test/e2e/support/browserOptions';
import {listMedia} from './captureSpecimen';
import {createContent, VARIANTS} from './createContent';
import {heldOutLayouts} from './heldOutLayouts';
import {tuningLayouts} from './tuningLayouts';

const TODAY = '2027-01-07';

const {values, positionals} = parseArgs({allowPositionals: true, options: {'held-out': {type: 'boolean'}, seed: {type: 'string', default: '1'}}});
if (positionals.length !== 1) {
  console.error('Usage: npm run specimens -- DIR [--held-out] [--seed N]');
  process.exit(2);
}

const outputDirectory = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
await mkdir(outputDirectory, {recursive: true});
faker.seed(Number(values.seed));
const browser = await chromium.launch(LAUNCH_OPTIONS);
const page = await browser.newPage({deviceScaleFactor: 2});

const cases = [];
for (const [layoutName, layout] of Object.entries(values['held-out'] ? heldOutLayouts : tuningLayouts)) {
  const variants = layout.isWrongKind ? {wrongKind: {...VARIANTS.valid, expected: 'needs_review'}} : VARIANTS;
  for (const [variantName, variant] of Object.entries(variants).filter(([, {kinds}]) => kinds.includes(layout.kind))) {
    const {profile, content} = createContent(faker, variant, TODAY);
    const medium = faker.helpers.arrayElement(listMedia(layout));
    const file = `s${String(cases.length + 1).padStart(2, '0')}.${medium.extension}`;
    await writeFile(path.join(outputDirectory, file), await medium.capture(page, layout, layout.render(content), faker));
    cases.push({file, kind: layout.kind, ...profile, expected: variant.expected, why: `${variantName} [${medium.name}, layout ${layoutName}]`});
  }
}

await browser.close();
await writeFile(path.join(outputDirectory, 'cases.json'), JSON.stringify({today: TODAY, cases}, null, 1));
console.log(`Wrote ${cases.length} specimens to ${outputDirectory}`);

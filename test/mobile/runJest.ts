// Starts a server with the sample data and compiles the theme for React Native, then runs Jest against both.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import tailwind from '@tailwindcss/postcss';
import postcss from 'postcss';
import {SAMPLE_ACCOUNTS} from '#dev/samples/sampleAccounts';
import {signInSampleAccount} from '#dev/samples/signInSampleAccount';
import {buildSampleTemplate, REPOSITORY_DIRECTORY, SAMPLE_TEMPLATE} from '#test/support/sampleTemplate';
import {startTestStack} from '#test/support/startTestStack';

const require = createRequire(import.meta.url);

async function compileNativeStyles() {
  const {compile} = require('react-native-css/compiler');
  const from = path.join(REPOSITORY_DIRECTORY, 'mobile/theme/theme.css');
  const {css} = await postcss([tailwind({optimize: true})]).process(await readFile(from, 'utf8'), {from});
  return compile(css).stylesheet();
}

await buildSampleTemplate();
const stack = await startTestStack({template: SAMPLE_TEMPLATE});
const accounts = {};
for (const key of Object.keys(SAMPLE_ACCOUNTS)) accounts[key] = await signInSampleAccount(stack, key);
const fixture = {apiUrl: stack.context.settings.PUBLIC_URL, accounts, styleSheet: await compileNativeStyles()};
await writeFile(path.join(REPOSITORY_DIRECTORY, '.data/mobileFixture.json'), JSON.stringify(fixture));

// Jest's workers inherit `--require`.
const nodeArguments = ['--require', require.resolve('./support/exitWhenIdle.cjs'), require.resolve('jest/bin/jest')];
const jest = spawn(process.execPath, [...nodeArguments, '--config', 'test/mobile/jest.config.cjs', ...process.argv.slice(2)], {stdio: 'inherit'});
const [exitCode] = await once(jest, 'exit');
await stack.stop();
process.exitCode = exitCode ?? 1;

import {expect, test} from 'vitest';
import {createLocalEnvironment} from '#dev/localEnvironment';
import {parseSettings} from '#server/settings';

const REQUIRED_NAMES = [
  'DATABASE_URL', 'PUBLIC_URL', 'SECRET_KEY', 'LAUNCH_STATES', 'MEDIA_DIRECTORY', 'SMTP_URL', 'MAIL_FROM', 'SUPPORT_EMAIL',
  'CARD_PROCESSOR_KEY', 'CARD_PROCESSOR_WEBHOOK_SECRET', 'CARD_PROCESSOR_ACCOUNT_WEBHOOK_SECRET',
];
const environment = createLocalEnvironment({databaseUrl: 'postgres://', dataDirectory: '.', apiPort: 1, smtpPort: 1, processorPort: 1});

test.each(REQUIRED_NAMES)('an empty environment is refused, naming %s', (name) => {
  expect(() => parseSettings({})).toThrow(`${name}: not set`);
});

test('a short SECRET_KEY is refused', () => {
  expect(() => parseSettings({...environment, SECRET_KEY: 'secret'})).toThrow('SECRET_KEY');
});

test('LAUNCH_STATES accepts any case and spacing', () => {
  expect(parseSettings({...environment, LAUNCH_STATES: ' tx, Fl  ga,'}).LAUNCH_STATES).toEqual(['TX', 'FL', 'GA']);
});

import Stripe from 'stripe';
import {type CardProcessor} from '#server/ports/CardProcessor';
import {type Settings} from '#server/settings';
import {createCardPayments} from './createCardPayments';
import {createCardVault} from './createCardVault';
import {createTrainerPayouts} from './createTrainerPayouts';
import {verifyWebhook} from './verifyWebhook';

const TIMEOUT_MS = 6000;

function createClient(settings: Settings): Stripe {
  const url = settings.CARD_PROCESSOR_URL && new URL(settings.CARD_PROCESSOR_URL);
  return new Stripe(settings.CARD_PROCESSOR_KEY, {
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
    ...(url && {host: url.hostname, port: url.port, protocol: url.protocol === 'http:' ? 'http' : 'https'}),
  });
}

export function createCardProcessor(settings: Settings): CardProcessor {
  const stripe = createClient(settings);
  const secrets = {platform: settings.CARD_PROCESSOR_WEBHOOK_SECRET, accounts: settings.CARD_PROCESSOR_ACCOUNT_WEBHOOK_SECRET};
  return {
    ...createCardVault(stripe),
    ...createCardPayments(stripe),
    ...createTrainerPayouts(stripe),
    verifyWebhook: (endpoint, rawBody, headers) => verifyWebhook(rawBody, String(headers['stripe-signature']), secrets[endpoint]),
  };
}

import {randomBytes} from 'node:crypto';
import sharp from 'sharp';
import {createAccount} from '#dev/factories/createAccount';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {createSession, upsertIdentity} from '#server/services/AuthService/sessions';
import {storeImage} from '#server/services/PhotoService/images';
import {readGuardianLinkToken} from '#test/support/readGuardianLinkToken';

export const NEW_ADULT = {name: 'Robin Vance', birthDate: '1985-04-12'};

export const generateEmail = () => `adult_${randomBytes(4).toString('hex')}@example.com`;

export const createChildAccount = (stack, age) => createAccount(stack, {name: 'Noa Vance', age});

export const getStatus = async (stack, user) => (await stack.callApi(user, 'GET', '/me')).status;

export const listChildIds = async (stack, guardian) => (await stack.callApi(guardian, 'GET', '/family')).children.map(({id}) => id);

export async function signInByEmail(stack, email) {
  return {email, token: await createSession(stack.context, await upsertIdentity(stack.context, email))};
}

/** Sends a link as `sender`, and returns the API URL for the token that arrives by e-mail. */
export async function sendLink(stack, sender, email, url = '/guardian-invites') {
  await stack.callApi(sender, 'POST', url, {email});
  await stack.runDueJobs();
  return `/guardian-links/${readGuardianLinkToken(stack, email)}`;
}

export const answerLink = (stack, linkUrl, child, overrides = {}) =>
  stack.sendRequest(null, 'PUT', linkUrl, {isGuardian: true, childBirthDate: child.birthDate, adult: NEW_ADULT, ...overrides});

export const startCardCheck = async (stack, linkUrl) => (await stack.callApi(null, 'POST', `${linkUrl}/card-check`)).url;

export const submitCardPage = (pageUrl, cardNumber = TEST_CARDS.accepted) =>
  fetch(pageUrl, {method: 'POST', body: new URLSearchParams({number: cardNumber, expiry: '12/34', cvc: '123'}), redirect: 'manual'});

/** Returns the link's status afterwards. */
export async function runCardCheck(stack, linkUrl, cardNumber) {
  await submitCardPage(await startCardCheck(stack, linkUrl), cardNumber);
  return (await stack.callApi(null, 'POST', `${linkUrl}/finish`)).status;
}

export async function acceptLink(stack, linkUrl, child, overrides) {
  await answerLink(stack, linkUrl, child, overrides);
  return runCardCheck(stack, linkUrl);
}

export async function giveOwnConsent(stack, guardian, childId) {
  const {token} = await stack.callApi(guardian, 'POST', `/children/${childId}/consent`, {isGuardian: true});
  return runCardCheck(stack, `/guardian-links/${token}`);
}

export async function uploadPhoto(stack, user) {
  return storeImage(stack.context, user.id, await sharp({create: {width: 8, height: 8, channels: 3, background: 'red'}}).png().toBuffer());
}

export async function runRetention(stack) {
  await stack.runDueJobs();
  await stack.runScheduledJob('enforce_retention');
  await stack.runDueJobs();
}

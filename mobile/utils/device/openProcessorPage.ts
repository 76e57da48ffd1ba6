import {PROCESSOR_RETURN_URL} from '@repside/contract/links';
import {openAuthSessionAsync} from 'expo-web-browser';

/** Opens a page of the card processor and resolves when the user is back, whether or not they finished. Call it directly from a tap. */
export async function openProcessorPage(fetchUrl: () => Promise<string>): Promise<void> {
  await openAuthSessionAsync(await fetchUrl(), PROCESSOR_RETURN_URL, {preferEphemeralSession: true});
}

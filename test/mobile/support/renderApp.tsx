import {cleanup, render, waitFor} from '@testing-library/react-native';
import axios from 'axios';
import {deleteItemAsync, setItemAsync} from 'expo-secure-store';
import {Linking} from 'react-native';
import {useRuntime} from '@/hooks/useRuntime';
import {Root} from '@/Root';
import {createLocalPushGateway} from '../../../dev/app/createLocalPushGateway';
import {accounts, apiUrl} from './fixture';

let runtime;

// Replies from the real server arrive outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Clearing the cache cancels its garbage collection timers, which would keep Jest running.
afterEach(async () => {
  cleanup();
  await runtime?.queryClient.cancelQueries();
  runtime?.queryClient.clear();
});

/** Calls the API as a sample account, for example to look up an id. */
export async function callApi(accountKey, method, url, data) {
  return (await axios({method, url: apiUrl + url, data, headers: {authorization: `Bearer ${accounts[accountKey].token}`}})).data;
}

/** Renders the whole app against the test server, as a sample account or signed out, opened by a deep link to `path`. Returns its runtime. */
export async function renderApp(accountKey, path = '') {
  const account = accounts[accountKey];
  if (account) await setItemAsync('repside.credentials', JSON.stringify({token: account.token, storageId: account.id}));
  else await deleteItemAsync('repside.credentials');
  Linking.getInitialURL.mockResolvedValue(`repside://app${path}`);

  runtime = undefined;
  const RuntimeProbe = () => {
    runtime = useRuntime();
    return null;
  };
  render(<Root apiUrl={apiUrl} createPushGateway={createLocalPushGateway}><RuntimeProbe /></Root>);
  await waitFor(() => expect(runtime).toBeDefined());
  return runtime;
}

import {registerRootComponent} from 'expo';
import {Root} from '@/Root';
import {getApiUrl} from '@/utils/getApiUrl';
import {createLocalPushGateway} from './createLocalPushGateway';
import {SampleSignIn} from './SampleSignIn';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? getApiUrl();
const inboxUrl = process.env.EXPO_PUBLIC_INBOX_URL;

registerRootComponent(() => (
  <Root apiUrl={apiUrl} createPushGateway={createLocalPushGateway}>
    {inboxUrl ? <SampleSignIn inboxUrl={inboxUrl} /> : null}
  </Root>
));

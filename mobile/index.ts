import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {Root} from './Root';
import {getApiUrl} from './utils/getApiUrl';

registerRootComponent(() => createElement(Root, {apiUrl: getApiUrl()}));

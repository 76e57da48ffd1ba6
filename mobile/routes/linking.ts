import {type LinkingOptions} from '@react-navigation/native';
import {APP_PATH_PREFIX} from '@repside/contract/links';
import {createURL} from 'expo-linking';
import {type StackParams} from './defineScreen';
import {SCREENS} from './screens';
import {TAB_NAMES} from './TabDefinition';

export const createLinkingOptions = (publicUrl: string): LinkingOptions<StackParams> => ({
  prefixes: [createURL('/'), publicUrl],
  config: {
    path: APP_PATH_PREFIX,
    screens: {
      ...Object.fromEntries(SCREENS.map(({name, path}) => [name, path])),
      Tabs: {screens: Object.fromEntries(TAB_NAMES.map((name) => [name, name.toLowerCase()]))},
    },
  },
});

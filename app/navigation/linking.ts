import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParams } from '@/model/routes';

export const LINKING: LinkingOptions<RootStackParams> = {
  // createURL gives the prefix of Expo Go, where the app's own schemes do not open it.
  prefixes: ['app://', 'backbench://', createURL('/')],
  // A link chooses an MP and nothing else: its query string must not become screen parameters.
  getStateFromPath: (path) => {
    const match = /^\/?mp(?:\/([^/?#]*)|[?#]|$)/i.exec(path);
    if (!match) return undefined;
    return { routes: [{ name: 'Home' }, { name: 'Profile', params: { memberId: match[1] } }] };
  },
  // With no action, a link that arrives while the app is open resets the stack to Home and the profile.
  getActionFromState: () => undefined,
};

import { Linking } from 'react-native';
import type { PhonePorts } from '../ports';

export function createWebPageOpener(serverUrl: string): PhonePorts['openWebPage'] {
  return async (path) => void (await Linking.openURL(serverUrl + path));
}

import { Platform } from 'react-native';

/** The `keyboardType` that gives Latin letters and digits whatever the phone's language. Each platform has its own. */
export const LATIN_KEYBOARD = Platform.select({ android: 'visible-password', ios: 'ascii-capable' } as const);

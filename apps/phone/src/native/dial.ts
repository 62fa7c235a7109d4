import { Linking } from 'react-native';

/** The farmer starts the call in the phone's own dialler, so the app needs no permission. */
export async function dial(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone.replaceAll(' ', '')}`);
}

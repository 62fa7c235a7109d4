import { shared } from './sharing';

/** A browser places no call, so the panel shows the number. */
export async function dial(phone: string): Promise<void> {
  shared.setState({ text: `Calling ${phone}` });
}

export const JOIN_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 6;
export const JOIN_CODE_PATTERN = new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);

/** The link scheme that the phone app registers. */
export const APP_SCHEME = 'croppool';

export function joinAppLink(code: string): string {
  return `${APP_SCHEME}://join?code=${code}`;
}

/** An invitation's path on the server. It is the only path that opens the installed app. */
export function joinPagePath(code: string): string {
  return `/j/${code}`;
}

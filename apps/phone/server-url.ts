/** The origin that this build of the app talks to. Only a debug build may use plain HTTP. */
export function serverUrlSetting({ SERVER_URL, NODE_ENV }: Record<string, string | undefined>): string {
  const example = 'such as https://pool.example.org';
  if (!SERVER_URL) throw new Error(`Set SERVER_URL to your server's address, ${example}.`);
  const url = URL.canParse(SERVER_URL) ? new URL(SERVER_URL) : null;
  if (!url || url.href !== `${url.origin}/`) {
    throw new Error(`SERVER_URL must be an address with nothing after the host and port, ${example}.`);
  }
  if (url.protocol === 'https:' || (url.protocol === 'http:' && NODE_ENV === 'development'))
    return url.origin;
  throw new Error('SERVER_URL must start with https:// in a release build.');
}

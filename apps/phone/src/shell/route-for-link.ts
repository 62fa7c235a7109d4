import { joinAppLink, joinPagePath } from '@crop-pool/core';

const INVITATION = new RegExp(`^https://[^/]+${joinPagePath('(\\w*)')}`, 'i');

/** Sees each link that the system hands to the app, before the router does. An invitation's web address leads to Join. */
export function routeForLink({ path }: { path: string }): string {
  const code = INVITATION.exec(path)?.[1];
  return code === undefined ? path : joinAppLink(code);
}

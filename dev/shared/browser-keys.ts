/** Keys in localStorage that apply to every phone in one browser profile. */
export const BROWSER_KEYS = {
  /** Another server than the one that `npm run dev` starts. */
  serverUrl: 'dev/server-url',
  /** When present, the app fills the window and no practice tool is shown. */
  appOnly: 'dev/app-only',
} as const;

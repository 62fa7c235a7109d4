export { CrashScreen as ErrorBoundary } from '../shell/crash-screen';
export { Shell as default } from '../shell/shell';

// A screen opened by a link has the pools list behind it.
export const unstable_settings = { anchor: 'index' };

export { routeForLink as redirectSystemPath } from '../shell/route-for-link';

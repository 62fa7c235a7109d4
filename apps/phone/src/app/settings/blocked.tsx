export { BlockedScreen as default } from '../../settings/blocked-screen';

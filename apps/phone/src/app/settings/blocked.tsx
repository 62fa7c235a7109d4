export { BlockedScreen as default } from '../../screens/settings/blocked-screen';

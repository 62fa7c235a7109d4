export { ChangePinScreen as default } from '../../screens/settings/change-pin-screen';

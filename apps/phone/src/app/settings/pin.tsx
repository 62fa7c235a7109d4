export { ChangePinScreen as default } from '../../settings/change-pin-screen';

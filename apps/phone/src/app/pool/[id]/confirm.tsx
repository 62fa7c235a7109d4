export { SamePhoneScreen as default } from '../../../screens/delivery/same-phone-screen';

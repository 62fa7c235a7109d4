export { CheckScreen as default } from '../../../screens/share/check-screen';

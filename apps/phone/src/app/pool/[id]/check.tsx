export { CheckScreen as default } from '../../../share/check-screen';

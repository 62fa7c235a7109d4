export { PaydayScreen as default } from '../../../payday/payday-screen';

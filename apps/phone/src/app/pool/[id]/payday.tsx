export { PaydayScreen as default } from '../../../screens/payday/payday-screen';

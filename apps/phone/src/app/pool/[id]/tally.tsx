export { TallyScreen as default } from '../../../screens/delivery/tally-screen';

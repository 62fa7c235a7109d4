export { BidsScreen as default } from '../../../screens/bids/bids-screen';

export { BidsScreen as default } from '../../../bids/bids-screen';

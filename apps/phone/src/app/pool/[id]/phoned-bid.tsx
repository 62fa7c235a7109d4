export { PhonedBidScreen as default } from '../../../screens/bids/phoned-bid-screen';

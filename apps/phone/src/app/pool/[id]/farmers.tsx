export { RosterScreen as default } from '../../../screens/pool/roster';

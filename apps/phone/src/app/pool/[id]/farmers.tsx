export { RosterScreen as default } from '../../../pool/roster';

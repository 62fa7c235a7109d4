export { JoinScreen as default } from '../join/join-screen';

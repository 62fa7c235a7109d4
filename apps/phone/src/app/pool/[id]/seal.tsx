export { SealScreen as default } from '../../../seal/seal-screen';

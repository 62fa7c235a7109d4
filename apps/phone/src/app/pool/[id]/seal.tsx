export { SealScreen as default } from '../../../screens/seal/seal-screen';

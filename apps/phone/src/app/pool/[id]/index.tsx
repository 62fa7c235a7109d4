export { PoolScreen as default } from '../../../screens/pool/pool-screen';

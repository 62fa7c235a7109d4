export { PoolScreen as default } from '../../../pool/pool-screen';

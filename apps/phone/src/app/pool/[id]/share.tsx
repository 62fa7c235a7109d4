export { ShareScreen as default } from '../../../share/share-screen';

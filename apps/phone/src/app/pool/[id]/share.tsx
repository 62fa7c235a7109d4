export { ShareScreen as default } from '../../../screens/share/share-screen';

export { DeleteScreen as default } from '../../screens/settings/delete-screen';

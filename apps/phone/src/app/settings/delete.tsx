export { DeleteScreen as default } from '../../settings/delete-screen';

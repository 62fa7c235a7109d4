export { CreateScreen as default } from '../create/create-screen';

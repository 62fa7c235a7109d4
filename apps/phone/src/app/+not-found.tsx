export { NotFoundScreen as default } from '../parts/not-found-screen';

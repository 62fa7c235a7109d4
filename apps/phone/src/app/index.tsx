export { HomeScreen as default } from '../pools/home-screen';

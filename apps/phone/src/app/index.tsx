export { HomeScreen as default } from '../screens/pools/home-screen';

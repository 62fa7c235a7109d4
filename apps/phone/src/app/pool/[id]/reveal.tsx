export { RevealScreen as default } from '../../../screens/reveal/reveal-screen';

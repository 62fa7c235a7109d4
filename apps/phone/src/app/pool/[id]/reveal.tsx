export { RevealScreen as default } from '../../../reveal/reveal-screen';

export { ShowWordsScreen as default } from '../../screens/settings/show-words-screen';

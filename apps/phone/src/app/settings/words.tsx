export { ShowWordsScreen as default } from '../../settings/show-words-screen';

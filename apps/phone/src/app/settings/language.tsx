export { ChangeLanguageScreen as default } from '../../settings/change-language-screen';

export { ChangeLanguageScreen as default } from '../../screens/settings/change-language-screen';

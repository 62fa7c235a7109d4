export { EntryScreen as default } from '../../../screens/entry/entry-screen';

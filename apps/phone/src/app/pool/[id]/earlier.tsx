export { EarlierSheetScreen as default } from '../../../screens/payday/earlier-sheet-screen';

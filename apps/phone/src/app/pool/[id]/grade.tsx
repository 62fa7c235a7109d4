export { GradingScreen as default } from '../../../screens/grading/grading-screen';

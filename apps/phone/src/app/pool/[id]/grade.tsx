export { GradingScreen as default } from '../../../grading/grading-screen';

export { Actor, ApiFarmer, newFarmer, smallPhoto, type Answer } from '../../dev/kit';

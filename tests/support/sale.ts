export { saleAt, termsFrom, type Sale, type SaleOptions } from '../../dev/kit';

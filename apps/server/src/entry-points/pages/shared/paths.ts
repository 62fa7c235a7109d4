import type { PhotoSize } from '@crop-pool/core';
import { buyerPagePath } from '../../../foundation/pool/terms';

/** Every address under a buyer's link. Given `:token` and the like, each is its route's pattern. */
export const paths = {
  lot: buyerPagePath,
  gallery: (token: string): string => `${paths.lot(token)}/photos`,
  photo: (token: string, sackId: string): string => `${paths.gallery(token)}/${sackId}`,
  photoCopy: (token: string, sackId: string, size: PhotoSize | ':size'): string =>
    `${paths.photo(token, sackId)}/${size}`,
  form: (token: string): string => `${paths.lot(token)}/bid`,
  review: (token: string): string => `${paths.lot(token)}/review`,
  find: (token: string): string => `${paths.lot(token)}/find`,
  receipt: (token: string, receipt: string): string => `${paths.lot(token)}/r/${receipt}`,
  withdraw: (token: string, receipt: string): string => `${paths.receipt(token, receipt)}/withdraw`,
  forget: (token: string, receipt: string): string => `${paths.receipt(token, receipt)}/forget`,
};

import type { Language } from '@crop-pool/core';
import { ar } from './ar';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { sw } from './sw';

type Mirror<Part> = { readonly [Key in keyof Part]: Part[Key] extends string ? string : Mirror<Part[Key]> };

/** English's keys with any wording. A language may add the plural forms that English lacks. */
export type Catalogue = Mirror<typeof en>;

export const CATALOGUES: Record<Language, Catalogue> = { en, sw, hi, es, fr, ar };

import type { Language } from '@crop-pool/core';
import { ar } from './ar';
import { en } from './en';
import { sw } from './sw';

type Mirror<Part> = { readonly [Key in keyof Part]: Part[Key] extends string ? string : Mirror<Part[Key]> };

/** English's keys with any wording. A language may add the plural forms that English lacks. */
export type Catalogue = Mirror<typeof en>;

/** The app offers the languages that are listed here. */
export const CATALOGUES: Partial<Record<Language, Catalogue>> = { en, sw, ar };

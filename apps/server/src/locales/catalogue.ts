import type { en } from './en';

type Mirror<Part> = { readonly [Key in keyof Part]: Part[Key] extends string ? string : Mirror<Part[Key]> };

/** English's keys with any wording. A language may add the plural forms that English lacks. */
export type Catalogue = Mirror<typeof en>;

import type { Language } from '@crop-pool/core';
import type { Catalogue } from './catalogue';

export type { Catalogue };

/** Every language is in the bundle, but Metro runs a file only when it is asked for. */
export function loadCatalogue(language: Language): Catalogue {
  const files = require.context('.', true, /\.json$/);
  const subjects = files.keys().flatMap((path) => {
    const [, folder, subject] = /(\w+)\/(\w+)\.json$/.exec(path) ?? [];
    return folder === language ? [[subject, files(path)]] : [];
  });
  return Object.fromEntries(subjects) as Catalogue;
}

export interface Wordings {
  readonly [key: string]: string | Wordings;
}

export const PLURAL_KEY = /^(.+)_(zero|one|two|few|many|other)$/;

export function flatten(wordings: Wordings, prefix = ''): [string, string][] {
  return Object.entries(wordings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

export const placeholdersOf = (text: string) =>
  [...text.matchAll(/\{\{-? *([\w.]+)[^}]*\}\}/g)].map(([, name]) => name!);

/** A form that stands for one number alone may spell it out, as Arabic's dual does. French "one" covers 0 too. */
function standsForOneNumber(rules: Intl.PluralRules, form: string) {
  return (
    Array.from({ length: 200 }, (_, count) => rules.select(count)).filter((its) => its === form).length === 1
  );
}

/** For each key that a language must have, the placeholders that its wording must use and may use. */
function wantedKeys(source: Wordings, language: string) {
  const rules = new Intl.PluralRules(language);
  const texts = new Map(flatten(source));
  const wanted = new Map<string, { must: string[]; may: string[] }>();
  for (const [key, text] of texts) {
    const stem = PLURAL_KEY.exec(key)?.[1];
    const general = stem && texts.get(`${stem}_other`);
    const names = placeholdersOf(general || text);
    if (!general) {
      wanted.set(key, { must: names, may: names });
      continue;
    }
    // i18next tries `_zero` for a count of 0 in every language, whatever its own forms.
    const ownZero = texts.get(`${stem}_zero`);
    for (const form of [...rules.resolvedOptions().pluralCategories, ...(ownZero ? ['zero'] : [])].sort()) {
      const used = form === 'zero' && ownZero ? placeholdersOf(ownZero) : names;
      const must = standsForOneNumber(rules, form) ? used.filter((name) => name !== 'count') : used;
      wanted.set(`${stem}_${form}`, { must, may: [...names, 'count'] });
    }
  }
  return wanted;
}

/** Every way in which a translation falls short of its source, in words. Empty when it is complete. */
export function catalogueGaps(source: Wordings, translation: Wordings, language: string): string[] {
  const wanted = wantedKeys(source, language);
  const texts = new Map(flatten(translation));
  const gaps = [...wanted].flatMap(([key, { must, may }]) => {
    const text = texts.get(key);
    if (!text?.trim()) return [`${key} is missing`];
    const used = placeholdersOf(text);
    return [
      ...must.filter((name) => !used.includes(name)).map((name) => `${key} lacks {{${name}}}`),
      ...used.filter((name) => !may.includes(name)).map((name) => `${key} has an unknown {{${name}}}`),
    ];
  });
  return [
    ...gaps,
    ...[...texts.keys()].filter((key) => !wanted.has(key)).map((key) => `${key} is never used`),
  ];
}

import { LIMITS } from '@crop-pool/core';
import unhomoglyph from 'unhomoglyph';

/** Equal for texts that Unicode lists as confusable (UTS #39), whatever their spacing. */
function skeleton(text: string): string {
  const visible = text.normalize('NFD').replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '');
  return unhomoglyph(visible).normalize('NFD');
}

/**
 * Two aliases look the same if they share one of these. One key cannot serve: "AIi", with a capital i, passes for
 * "Ali" only while it keeps its case, and "ALI" only once it loses it.
 */
function lookalikeKeys(alias: string): string[] {
  return [skeleton(skeleton(alias).toLowerCase()), skeleton(alias.normalize('NFKC').toLowerCase())];
}

function numbered(alias: string, number: number): string {
  const suffix = ` (${number})`;
  const kept = [...alias].slice(0, LIMITS.aliasChars - suffix.length);
  return kept.join('').trimEnd() + suffix;
}

/** The aliases of one pool, no two of which may look the same. */
export class PoolAliases {
  readonly #keys: Set<string>;

  constructor(taken: string[]) {
    this.#keys = new Set(taken.flatMap(lookalikeKeys));
  }

  /** Returns the alias to show: the wanted one, with a number if it looks like another. */
  add(wanted: string, seat: number): string {
    for (let alias = wanted, number = seat; ; alias = numbered(wanted, number++)) {
      const keys = lookalikeKeys(alias);
      if (keys.some((key) => this.#keys.has(key))) continue;
      for (const key of keys) this.#keys.add(key);
      return alias;
    }
  }
}

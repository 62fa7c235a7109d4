/** Markup that is already safe. Only `html` makes it. */
export interface Html {
  readonly markup: string;
}

type Part = string | Html | readonly Html[] | false;

function markupOf(part: Part): string {
  if (part === false) return '';
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);
  return 'markup' in part ? part.markup : part.map(markupOf).join('');
}

/** A template in which every string is escaped, so that an alias or a crop can never become markup. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: literals }, ...parts.map(markupOf)) };
}

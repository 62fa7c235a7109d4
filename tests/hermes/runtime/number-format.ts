/** By language. The bundler fills it in from Node's Intl. */
declare const NUMBER_SEPARATORS: Record<string, { group: string; decimal: string }>;

/**
 * On a phone Hermes takes Intl from the operating system, and this VM has none. The readers of typed input need only a
 * language's separators, so this stands in for plain numbers, and no check tests formatting.
 */
export class NumberFormat {
  constructor(
    private readonly locale: string,
    private readonly options: Intl.NumberFormatOptions = {},
  ) {}

  format(value: number) {
    const { group, decimal } = NUMBER_SEPARATORS[this.locale.split('-')[0]!]!;
    // A BigInt throws here, as it does on a phone.
    const rounded = Number(value.toFixed(this.options.maximumFractionDigits ?? 3));
    const [whole, ...fraction] = String(rounded).split('.');
    return [whole!.replace(/\B(?=(\d{3})+$)/g, group), ...fraction].join(decimal);
  }
}

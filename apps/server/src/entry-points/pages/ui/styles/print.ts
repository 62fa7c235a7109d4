/** A receipt fits one sheet of A4 or Letter. These rules come last, so that they win. */
export const PRINT = /* CSS */ `
  @page { margin: 12mm; }
  @media print {
    html { font-size: 12px; }
    body, header, header p { min-height: 0; background: none; color: var(--ink); }
    .top, .button, form, footer a { display: none; }
    .sheet { max-width: none; }
    header, main.sheet, footer.sheet, .plate { padding-top: 8px; padding-bottom: 8px; }
    .stack > * + * { margin-top: 12px; break-inside: avoid; }
    .tight > * + * { margin-top: 6px; }
    .row, .token code { min-height: 0; padding: 4px 0; }
    .row small, .row p, .line small { display: inline-block; margin-inline-start: 8px; }
    .stamp { padding: 2px 12px; }
    .bar { outline: 1px solid; }
  }
`;

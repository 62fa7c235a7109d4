// Large type is capped by the screen's width, so that at 200% a word or figure still fits on a line.
export const FRAME = /* CSS */ `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: 100%; scroll-padding: 6rem 0; }
  body {
    display: flex; flex-direction: column; min-height: 100vh;
    background: var(--page); color: var(--ink);
    font: 1.0625rem/1.5 var(--sans); overflow-wrap: anywhere;
  }
  ul { list-style: none; }
  a { color: var(--action); }
  :focus-visible { outline: 3px solid var(--stamp); outline-offset: 2px; }
  h1, h2, time, .lead, .figure, .stamp, .plate code, [inputmode=decimal] {
    font-family: var(--serif); font-weight: 700; font-variant-numeric: lining-nums tabular-nums;
  }
  h1 { font-size: min(1.625rem, 13vw); line-height: 1.35; }
  h2, .figure { font-size: min(1.25rem, 11vw); line-height: 1.4; }
  h2:lang(ar) { font-size: min(1.4rem, 12vw); }
  small, .note { display: block; font: 400 0.875rem/1.45 var(--sans); color: var(--ink-soft); }
  .centred { text-align: center; }
  .icon, .medallion { fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
  .icon { flex: none; width: 1.3em; height: 1.3em; stroke-width: 2; }
  [dir=rtl] .pointing { transform: scaleX(-1); }

  .sheet { width: 100%; max-width: 42rem; margin: 0 auto; padding: 0 16px; }
  .stack > * + * { margin-top: 24px; }
  .tight > * + * { margin-top: 12px; }
  main.sheet { flex: 1; padding-top: 24px; padding-bottom: 32px; }
  footer.sheet { padding-bottom: 8px; }
  footer a { display: flex; align-items: center; width: fit-content; min-width: 48px; min-height: 48px; }
  footer::before { content: ''; display: block; margin-bottom: 16px; border-top: 3px double var(--rule); }

  header { padding-bottom: 16px; border-bottom: 3px solid var(--gilt); background: var(--cover); color: var(--on-cover); }
  header p { color: var(--on-cover-soft); }
  .top { display: flex; flex-wrap: wrap; gap: 0 16px; padding-top: 4px; font-size: 0.875rem; font-weight: 700; }
  .top > a, .brand, summary {
    display: flex; align-items: center; gap: 8px; min-height: 48px;
    color: var(--on-cover-soft); text-decoration: none;
  }
  .top > a:hover, summary:hover, [open] summary { color: var(--on-cover); text-decoration: underline; }
  .top > a:focus-visible, summary:focus-visible { outline-color: var(--gilt); outline-offset: 0; }
  .brand .icon { color: var(--gilt); font-size: 1.2em; }
  summary { cursor: pointer; }
  summary::-webkit-details-marker { display: none; }
  .languages { position: relative; margin-inline-start: auto; }
  .languages ul {
    position: absolute; z-index: 1; inset-inline-end: 0; width: 12rem; max-width: calc(100vw - 32px);
    border: 1px solid var(--ink-soft); border-radius: 4px; background: var(--slip);
  }
  .languages li + li { border-top: 1px solid var(--rule); }
  .languages a {
    display: flex; align-items: center; justify-content: space-between; min-height: 48px; padding: 0 16px;
    color: var(--ink); font-size: 1.0625rem; font-weight: 400; text-decoration: none; outline-offset: -3px;
  }
  .languages a:hover, .languages [aria-current] { background: var(--tint); color: var(--action); }

  .aside { padding-top: 24px; border-top: 3px double var(--ink-soft); scroll-margin-top: -6rem; }
  @media (min-width: 60em) {
    header { padding-bottom: 24px; }
    main.sheet { padding-top: 32px; }
    .wide .sheet { max-width: 66rem; }
    .split { display: grid; grid-template-columns: minmax(0, 1fr) 25rem; gap: 32px; }
    .split > .aside {
      margin: 0; padding: 0; padding-inline-start: 32px;
      border: 0; border-inline-start: 3px double var(--rule);
    }
    .button.jump { display: none; }
  }
  @media (min-width: 60em) and (min-height: 44em) {
    .aside > div { position: sticky; top: 24px; }
  }
`;

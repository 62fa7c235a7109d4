export const LEDGER = /* CSS */ `
  .lead { font-size: 2.5rem; font-size: clamp(1.25rem, 10.5vw, 2.5rem); line-height: 1.3; }
  .lead.long { font-size: clamp(1.125rem, 8.5vw, 2.5rem); }
  dl, nav, .chart, .points { border-top: 1px solid var(--rule); }
  .row, .chart li, .points li { padding: 10px 0; border-bottom: 1px solid var(--rule); }
  .row, .line { display: flex; flex-wrap: wrap; align-items: center; align-content: center; gap: 4px 16px; }
  .row { min-height: 56px; }
  .review { margin-top: -12px; }
  .review .row { min-height: 0; padding: 3px 0; }
  .review > * + *, .review .tight > * + * { margin-top: 8px; }
  a.row { flex-wrap: nowrap; justify-content: space-between; font-weight: 700; text-decoration: none; }
  a.row:hover, a.row:active { background: var(--tint); }
  .row dt, .line > :first-child { flex: 1 1 7rem; }
  .row dd, .line .figure { max-width: 100%; margin-inline-start: auto; text-align: end; }
  .row .wordy { flex: 9 1 9rem; max-width: max-content; }
  .bar {
    display: block; width: 100%; height: 12px; margin: 8px 0 4px; border-radius: 2px;
    background: var(--tint); color: var(--action); fill: currentColor;
  }
  .strong { font-weight: 700; }
  .buyer span { display: inline-block; }
  .own:not(:last-child) { padding-bottom: 24px; border-bottom: 3px double var(--ink-soft); }
  .own .pair > * { flex-basis: 14rem; }
  .soft { color: var(--ink-soft); }

  .notice, .fault { display: flex; gap: 8px; }
  .notice .icon, .fault .icon { margin-top: 0.1em; }
  .notice { padding: 12px; border-radius: 4px; }
  .caution { background: var(--caution-ground); color: var(--caution); }
  .danger { background: var(--danger-ground); color: var(--danger); }

  .stamp {
    display: inline-flex; align-items: center; gap: 8px; padding: 6px 16px;
    border: 3px solid; border-radius: 4px; color: var(--ink-soft); font-size: min(1.25rem, 9vw);
    transform: rotate(-3deg);
  }
  .stamp.recorded { color: var(--stamp); }
  .stamp.pencil { padding: 3px 8px; border: 1.5px dashed; font: 700 0.875rem/1.45 var(--sans); transform: none; }

  code { display: block; -webkit-user-select: all; user-select: all; text-align: center; }
  code span { display: inline-block; margin: 0 0.2em; }
  .plate { padding: 16px 0; border-top: 1px solid; border-bottom: 4px double; text-align: center; }
  .plate code { font-size: 2.5rem; font-size: min(2.5rem, 16vw); letter-spacing: 0.1em; }
  .token code {
    padding: 12px 8px; border: 1px solid var(--rule); border-radius: 4px; background: var(--slip);
    font: 700 1.25rem/1.6 ui-monospace, monospace;
  }
  .token span { min-width: 25%; margin: 0; padding: 0 4px; }

  .message { max-width: 30rem; margin-inline: auto; padding-top: 8px; text-align: center; text-wrap: balance; }
  .message h2 { margin-bottom: 8px; }
  .medallion { display: block; width: 128px; height: 128px; margin: 0 auto 16px; color: var(--action); stroke-width: 0.4; }
  .wash { fill: var(--gilt-wash); }
  .steps { list-style: none; counter-reset: step; border-top: 1px solid var(--rule); }
  .steps li { display: flex; align-items: baseline; gap: 16px; padding: 12px 0; border-bottom: 1px solid var(--rule); }
  .steps li::before { counter-increment: step; content: counter(step); flex: none; color: var(--action); font: 700 1.25rem var(--serif); }

  .photos { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 8px; }
  .photos a { display: block; }
  .photos a:hover, .photos a:active { opacity: 0.85; }
  img { display: block; width: 100%; height: auto; border-radius: 4px; background: var(--tint); font-size: 0.875rem; }
  .photos img { aspect-ratio: 1; object-fit: cover; }
  .print { aspect-ratio: 1; max-height: 62vh; object-fit: contain; }
  @media (min-width: 40em) {
    .token span { min-width: 12.5%; }
    .wide .photos { grid-template-columns: repeat(auto-fill, minmax(160px, 1fr)); }
  }
`;

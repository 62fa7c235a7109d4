export const CONTROLS = /* CSS */ `
  .button {
    display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%; min-height: 52px; padding: 8px 16px;
    border: 1.5px solid var(--action); border-radius: 4px; background: none; color: var(--action);
    font: inherit; font-weight: 700; text-align: center; text-wrap: balance; text-decoration: none; cursor: pointer;
  }
  .button:hover, .button:active { background: var(--tint); }
  .button.solid { background: var(--action); color: var(--on-action); }
  .button.solid:hover { opacity: 0.92; }
  .button.solid:active { opacity: 0.8; }
  .button.plain { border-color: transparent; text-decoration: underline; text-underline-offset: 0.2em; }
  .button.grave { --action: var(--danger); --tint: var(--danger-ground); }
  .pair { display: flex; flex-wrap: wrap; gap: 12px; }
  .pair > * { flex: 1 1 8rem; }
  span.button, span.button:hover { border: 1.5px dashed var(--rule); background: none; color: var(--ink-soft); font-weight: 400; cursor: default; }

  .field label, legend { display: block; font-weight: 700; }
  .slip {
    display: flex; align-items: center; margin-top: 8px;
    border: 1.5px solid var(--ink-soft); border-radius: 4px; background: var(--slip);
  }
  .slip:focus-within { border-color: var(--action); outline: 2px solid var(--action); }
  .slip.faulty { --action: var(--danger); border-color: var(--danger); }
  .slip span { flex: none; padding: 0 12px; border-inline-end: 1px solid var(--rule); color: var(--ink-soft); font-weight: 700; }
  .slip input { width: 100%; min-width: 0; min-height: 52px; padding: 8px 12px; border: 0; outline: 0; background: none; color: inherit; }
  .slip input:not([inputmode=decimal]) { font: inherit; }
  [inputmode=decimal] { font-size: min(1.625rem, 10vw); }
  [dir=rtl] .slip input { text-align: right; }
  .fault { margin-top: 8px; color: var(--danger); font-weight: 700; }

  fieldset { min-width: 0; border: 0; }
  .choices { display: flex; flex-wrap: wrap; gap: 4px; margin-top: 8px; }
  .choices label { position: relative; flex: 1 1 auto; }
  .choices input { position: absolute; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
  .choices span {
    display: flex; align-items: center; justify-content: center; min-width: 48px; min-height: 52px; padding: 4px;
    border: 1px solid var(--ink-soft); border-radius: 4px; background: var(--slip); font-size: 0.9375rem;
  }
  .choices :hover + span { background: var(--tint); }
  .choices :checked + span { padding: 2px; border: 3px solid; background: var(--tint); color: var(--action); font-weight: 700; }
  .choices :focus-visible + span { outline: 3px solid var(--stamp); outline-offset: 1px; }
`;

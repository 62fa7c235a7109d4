import { tidyText } from '@crop-pool/core';
import type { VNode } from 'preact';
import * as z from 'zod';
import { useVisit, type Query } from '../shared/visit';
import { Icon } from './icon';

/** Far past any good value, so that a paste is refused in words and not cut short, yet fits in an address. */
const MAX_TYPED_CHARS = 300;

/** What a field sent, fit to be read and to be shown again. */
export const typedText = z
  .string()
  .catch('')
  .transform((text) => tidyText(text).slice(0, MAX_TYPED_CHARS));

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  value: string;
  fault?: string;
  /** Makes it a field for money. */
  currency?: string;
  /** Makes it a field for a phone number, which may be left empty. */
  phone?: boolean;
  /** For a token, which a keyboard must not correct and a browser must not offer to the next person. */
  secret?: boolean;
}

export function Field({ name, label, hint, value, fault, currency, phone, secret }: FieldProps): VNode {
  const remarks = [fault && `${name}-fault`, hint && `${name}-hint`].filter(Boolean).join(' ');
  return (
    <div class="field">
      <label for={name}>{label}</label>
      {hint && (
        <p class="note" id={`${name}-hint`}>
          {hint}
        </p>
      )}
      <div class={fault ? 'slip faulty' : 'slip'}>
        {currency && <span aria-hidden="true">{currency}</span>}
        <input
          id={name}
          name={name}
          value={value}
          required={!phone}
          maxLength={MAX_TYPED_CHARS}
          dir={currency || phone || secret ? 'ltr' : 'auto'}
          inputMode={currency && 'decimal'}
          autofocus={Boolean(fault)}
          aria-invalid={fault ? true : undefined}
          aria-describedby={remarks || undefined}
          {...(phone && { inputMode: 'tel', autocomplete: 'tel' })}
          {...(secret && { autocomplete: 'off', autocapitalize: 'none', spellcheck: false })}
        />
      </div>
      {fault && (
        <p class="fault" id={`${name}-fault`}>
          <Icon name="warning" />
          <span>{fault}</span>
        </p>
      )}
    </div>
  );
}

interface ChoicesProps {
  name: string;
  legend: string;
  options: [value: string | number, label: string][];
  chosen: string | number;
}

export function Choices({ name, legend, options, chosen }: ChoicesProps): VNode {
  return (
    <fieldset>
      <legend>{legend}</legend>
      <div class="choices">
        {options.map(([value, label]) => (
          <label>
            <input type="radio" name={name} value={value} checked={value === chosen} />
            <span>{label}</span>
          </label>
        ))}
      </div>
    </fieldset>
  );
}

/** A GET form drops the query of its address, so what must carry over goes in as fields. */
export function HiddenFields({ query }: { query?: Query }): VNode[] {
  return Object.entries({ ...query, lang: useVisit().chosenLanguage })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => <input type="hidden" name={name} value={String(value)} />);
}

import { parseKg, type Language, type Reading } from '@crop-pool/core';
import { useState } from 'react';
import { useDraft, useTexts } from '../hooks';
import { inputText } from '../i18n';
import type { FieldProps } from './field';

export interface NumberField<Value> {
  /** Null until what is typed can be read. */
  value: Value | null;
  field: Omit<FieldProps, 'label'>;
  setText(text: string): void;
  /** Gives the value or, when there is none, shows why beside the field. */
  submit(): Value | null;
}

interface Reader<Value> {
  read(text: string, language: Language): Reading<Value>;
  echo?(value: Value): string;
  unit?: string;
  initial?: string;
}

/** The state of a `Field` for a number. The value is echoed while typing; an error shows only after `submit`. */
export function useNumberField<Value>(
  name: string,
  { read, echo, unit, initial = '' }: Reader<Value>,
): NumberField<Value> {
  const { t, language } = useTexts();
  const [text, setText] = useDraft(name, initial);
  const [submitted, setSubmitted] = useState(false);
  const reading = read(text, language);
  const value = reading.ok ? reading.value : null;
  return {
    value,
    setText,
    submit() {
      setSubmitted(true);
      return value;
    },
    field: {
      value: text,
      onChangeText: setText,
      echo: reading.ok ? echo?.(reading.value) : null,
      error: submitted && !reading.ok ? inputText(t, reading) : null,
      unit,
      figure: true,
      inputMode: 'numeric',
      autoComplete: 'off',
    },
  };
}

export function useKgField(name: string, { initialKg }: { initialKg?: number } = {}): NumberField<number> {
  const { t, format } = useTexts();
  return useNumberField(name, {
    read: parseKg,
    echo: format.kg,
    unit: t('common.kgUnit'),
    initial: initialKg?.toString(),
  });
}

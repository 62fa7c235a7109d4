import type { ReactElement, ReactNode } from 'react';
import { useTexts } from '../../hooks';
import { Button, Field, LATIN_KEYBOARD, LinkBanner, Notice, Screen, type, type FieldProps } from '../../ui';

const CODE_STYLE = {
  fontSize: type.title.fontSize,
  letterSpacing: 6,
  textAlign: 'center',
  writingDirection: 'ltr',
  minHeight: 64,
} as const;

interface CodePageProps {
  field: Pick<FieldProps, 'value' | 'echo' | 'error' | 'autoFocus' | 'onChangeText'>;
  busy: boolean;
  onFind(): void;
  /** Given while there is no signal, and no entry is ready. */
  onPrepare?: () => void;
  /** Takes the place of the hint about scanning. */
  children?: ReactNode;
}

export function CodePage({ field, busy, onFind, onPrepare, children }: CodePageProps): ReactElement {
  const { t } = useTexts();
  const action = (
    <>
      <Button variant={onPrepare ? 'text' : 'solid'} label={t('join.find')} busy={busy} onPress={onFind} />
      {onPrepare && <Button icon="sack" label={t('join.prepare')} onPress={onPrepare} />}
    </>
  );
  return (
    <Screen title={t('join.title')} banner={<LinkBanner />} action={action}>
      <Field
        {...field}
        label={t('join.code')}
        hint={t('join.codeHint')}
        figure
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={LATIN_KEYBOARD}
        enterKeyHint="go"
        style={CODE_STYLE}
        onSubmitEditing={onFind}
      />
      {children ?? <Notice icon="qr" text={t('join.scan')} />}
    </Screen>
  );
}

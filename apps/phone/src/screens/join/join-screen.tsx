import { parseJoinCode, type Invitation } from '@crop-pool/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useAction, useDraft, useFarmer, useLoad, useT } from '../../hooks';
import { inputText } from '../../i18n';
import { Terms } from '../../parts/pool/terms';
import { Button, Field, LinkBanner, Notice, Screen, Text, type } from '../../ui';

export function JoinScreen(): ReactElement {
  const linked = String(useLocalSearchParams<{ code?: string }>().code ?? '');
  // A second link can arrive while this screen is open.
  return <Join key={linked} linked={linked} />;
}

const CODE_STYLE = {
  fontSize: type.title.fontSize,
  letterSpacing: 6,
  textAlign: 'center',
  writingDirection: 'ltr',
  minHeight: 64,
} as const;

function Join({ linked }: { linked: string }): ReactElement {
  const t = useT();
  const farmer = useFarmer();
  const [typed, setTyped] = useDraft(`code:${linked}`, linked);
  const [asked, setAsked] = useState(linked !== '');
  const reading = useMemo(() => parseJoinCode(typed), [typed]);
  const code = asked && reading.ok ? reading.value : null;
  const lookup = useLoad(useCallback(async () => (code ? farmer.invitation(code) : null), [farmer, code]));

  if (code && lookup.value)
    return <InvitationTerms code={code} invitation={lookup.value} onBack={() => setAsked(false)} />;

  const ask = (): void => {
    setAsked(true);
    lookup.reload();
  };
  const change = (text: string): void => {
    setTyped(text);
    setAsked(false);
  };
  const refusal = lookup.code === 'stage_closed' ? t('join.closed') : lookup.error;

  return (
    <Screen
      title={t('join.title')}
      action={<Button label={t('join.find')} busy={code !== null && !lookup.error} onPress={ask} />}
    >
      <Field
        label={t('join.code')}
        hint={t('join.codeHint')}
        error={asked && !reading.ok ? inputText(t, reading) : refusal}
        echo={reading.ok && reading.value !== typed ? reading.value : null}
        figure
        autoFocus={linked === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        style={CODE_STYLE}
        value={typed}
        onChangeText={change}
        onSubmitEditing={ask}
      />
      <Notice icon="qr" text={t('join.scan')} />
    </Screen>
  );
}

interface InvitationTermsProps {
  code: string;
  invitation: Invitation;
  onBack(): void;
}

function InvitationTerms({ code, invitation, onBack }: InvitationTermsProps): ReactElement {
  const t = useT();
  const farmer = useFarmer();
  const { crop, joined, memberCount, poolId } = invitation;
  const enter = useAction(async () => {
    if (!joined) await farmer.join(code, invitation);
    router.replace(`/pool/${poolId}`);
  });
  return (
    <Screen
      title={crop}
      subtitle={t('join.members', { count: memberCount })}
      onBack={onBack}
      banner={<LinkBanner />}
      action={
        <>
          <Notice tone="danger" text={enter.error} />
          <Button label={t(joined ? 'join.open' : 'join.submit')} busy={enter.busy} onPress={enter.run} />
        </>
      }
    >
      <Text>{t(joined ? 'join.already' : 'join.intro')}</Text>
      <Terms terms={invitation} />
    </Screen>
  );
}

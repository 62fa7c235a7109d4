import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { Inline, Text } from '../../ui';
import type { ProposalWords } from './wording';

/** What a proposal would mean for this farmer: a sentence, and their own figure if it has one. */
export function Meaning({ text, figure }: Omit<ProposalWords, 'title'>): ReactElement {
  const { t } = useTexts();
  return (
    <>
      <Text>{text}</Text>
      {figure && (
        <Inline style={{ justifyContent: 'space-between', rowGap: 0 }}>
          <View style={{ flexShrink: 1 }}>
            <Text variant="strong">{figure.label}</Text>
            {figure.now ? <Text variant="note">{t('proposals.now', { figure: figure.now })}</Text> : null}
          </View>
          <Text variant="heading">{figure.value}</Text>
        </Inline>
      )}
    </>
  );
}

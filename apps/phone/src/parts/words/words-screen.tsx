import { PHRASE_WORDS } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSecretScreen, useT } from '../../hooks';
import { Button, Directed, makeStyles, Notice, Screen, space, Text, Unspoken, useIsShort } from '../../ui';
import type { StepProps } from './step';

const PER_COLUMN = PHRASE_WORDS / 2;

interface WordsScreenProps extends StepProps {
  phrase: string;
  nextLabel: string;
}

export function WordsScreen({ phrase, nextLabel, onNext, ...screen }: WordsScreenProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const short = useIsShort();
  const words = phrase.split(' ');
  useSecretScreen();
  return (
    <Screen
      {...screen}
      title={t('onboarding.words.title')}
      action={<Button label={nextLabel} onPress={onNext} />}
    >
      <Text>{t('onboarding.words.intro')}</Text>
      <Unspoken>
        <Directed dir="ltr" style={styles.sheet}>
          {[0, PER_COLUMN].map((first) => (
            <View key={first} role="list" style={styles.column}>
              {words.slice(first, first + PER_COLUMN).map((word, index) => (
                <View key={index} accessible role="listitem" style={[styles.line, !short && styles.airy]}>
                  <Text variant="note" style={styles.number}>
                    {first + index + 1}
                  </Text>
                  <Text variant="heading">{word}</Text>
                </View>
              ))}
            </View>
          ))}
        </Directed>
      </Unspoken>
      <Notice tone="caution" icon="eye" text={t('onboarding.words.secret')} />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    borderTopWidth: 2,
    borderColor: colors.action,
  },
  column: { flexGrow: 1, minWidth: '45%' },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  airy: { paddingVertical: space.md },
  number: { minWidth: 20 },
}));

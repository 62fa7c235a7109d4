import { PHRASE_WORDS, wordNumber } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSecretScreen, useTexts } from '../../hooks';
import { Banner, Button, Directed, makeStyles, Screen, space, Text, Unspoken, useIsShort } from '../../ui';
import type { StepProps } from './step';

const PER_COLUMN = PHRASE_WORDS / 2;

interface WordsScreenProps extends StepProps {
  phrase: string;
  /** In place of the request to copy them. */
  intro?: string;
  nextLabel: string;
}

export function WordsScreen({ phrase, intro, nextLabel, onNext, ...screen }: WordsScreenProps): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const words = phrase.split(' ');
  useSecretScreen();
  return (
    <Screen
      {...screen}
      title={t('onboarding.words.title')}
      banner={
        <>
          {screen.banner}
          <Banner icon="eye" text={t('onboarding.words.secret')} />
        </>
      }
      action={<Button label={nextLabel} onPress={onNext} />}
    >
      <Text style={useIsShort() && styles.tight}>{intro ?? t('onboarding.words.intro')}</Text>
      <Unspoken>
        <Directed dir="ltr" style={styles.sheet}>
          {[0, PER_COLUMN].map((first) => (
            <View key={first} role="list" style={styles.column}>
              {words.slice(first, first + PER_COLUMN).map((word, index) => (
                <Word key={index} place={first + index + 1} word={word} />
              ))}
            </View>
          ))}
        </Directed>
      </Unspoken>
    </Screen>
  );
}

function Word({ place, word }: { place: number; word: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={[styles.line, !useIsShort() && styles.airy]}>
      <Text variant="note" style={styles.place}>
        {place}
      </Text>
      <View>
        <Text variant="heading" style={styles.word}>
          {word}
        </Text>
        <Text variant="strong" color="action" style={styles.number}>
          {wordNumber(word)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tight: { marginVertical: -space.sm },
  sheet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    borderTopWidth: 2,
    borderColor: colors.action,
  },
  column: { flexGrow: 1, minWidth: '48%' },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.xs,
    paddingVertical: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  airy: { paddingVertical: space.sm },
  place: { minWidth: 20 },
  // Latin letters and digits need less height than the theme leaves for other scripts.
  word: { lineHeight: 25 },
  number: { lineHeight: 20, letterSpacing: 2 },
}));

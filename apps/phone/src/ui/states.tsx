import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTexts } from '../hooks';
import { Button } from './button';
import { useIsLargeText } from './frame';
import type { IconName } from './icon';
import { Medallion } from './medallion';
import { Text } from './text';
import { centred, space, useColors } from './theme';

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  tone?: 'action' | 'danger';
  children?: ReactNode;
}

export function Empty({ icon, title, text, tone, children }: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <Medallion icon={icon} tone={tone} size={useIsLargeText() ? 72 : undefined} />
      <Text variant="heading" level={2} center style={styles.words}>
        {title}
      </Text>
      {text ? (
        <Text color="inkSoft" center style={styles.words}>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Loading({ text }: { text?: string }): ReactElement {
  const { t } = useTexts();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={useColors().action} />
      <Text color="inkSoft" center>
        {text ?? t('common.loading')}
      </Text>
    </View>
  );
}

export function Failed({ text, onRetry }: { text: string; onRetry(): void }): ReactElement {
  const { t } = useTexts();
  return (
    <Empty icon="warning" tone="danger" title={t('common.failed')} text={text}>
      <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </Empty>
  );
}

const styles = StyleSheet.create({
  state: { ...centred, flexGrow: 1, gap: space.md, paddingVertical: space.xl },
  words: { width: '100%', maxWidth: 400 },
});

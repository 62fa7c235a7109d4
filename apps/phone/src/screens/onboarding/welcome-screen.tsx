import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../hooks';
import { Button, Column, HarvestPicture, Row, Screen, Text } from '../../ui';

interface WelcomeScreenProps {
  onBack: (() => void) | null;
  onChoose(page: 'language' | 'new' | 'restore'): void;
}

export function WelcomeScreen({ onBack, onChoose }: WelcomeScreenProps): ReactElement {
  const { t } = useTexts();
  // Whoever sent an invitation has said what the app is for.
  const isInvited = usePathname() === '/join';
  return (
    <Screen
      title={t('onboarding.welcome.title')}
      subtitle={t('common.appName')}
      onBack={onBack}
      tool={{ icon: 'globe', label: t('onboarding.language'), onPress: () => onChoose('language') }}
      action={
        <>
          <Button label={t('onboarding.welcome.start')} onPress={() => onChoose('new')} />
          <Button
            variant="text"
            icon="key"
            label={t('onboarding.welcome.restore')}
            onPress={() => onChoose('restore')}
          />
        </>
      }
    >
      <Column style={{ flexGrow: 1, justifyContent: 'center' }}>
        <HarvestPicture />
        <Text variant="title" level={2} center>
          {t('onboarding.welcome.headline')}
        </Text>
        {!isInvited && (
          <View>
            <Row icon="sack" label={t('onboarding.welcome.pool')} />
            <Row icon="tag" label={t('onboarding.welcome.bid')} />
            <Row icon="coins" label={t('onboarding.welcome.share')} />
          </View>
        )}
      </Column>
    </Screen>
  );
}

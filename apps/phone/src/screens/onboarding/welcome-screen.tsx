import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '../../hooks';
import { Button, Column, HarvestPicture, IconButton, Row, Screen, Text } from '../../ui';

export function WelcomeScreen({
  onChoose,
}: {
  onChoose(page: 'language' | 'name' | 'restore'): void;
}): ReactElement {
  const t = useT();
  return (
    <Screen
      title={t('onboarding.welcome.title')}
      subtitle={t('common.appName')}
      onBack={null}
      tools={
        <IconButton
          icon="globe"
          label={t('onboarding.language')}
          onPress={() => onChoose('language')}
          onCover
        />
      }
      action={
        <>
          <Button label={t('onboarding.welcome.start')} onPress={() => onChoose('name')} />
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
        <View>
          <Row icon="sack" label={t('onboarding.welcome.pool')} />
          <Row icon="tag" label={t('onboarding.welcome.bid')} />
          <Row icon="coins" label={t('onboarding.welcome.share')} />
        </View>
      </Column>
    </Screen>
  );
}

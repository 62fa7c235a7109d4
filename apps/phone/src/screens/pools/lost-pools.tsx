import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFarmerState, useTexts } from '../../hooks';
import { openPage } from '../../parts/pool/pool-page';
import { Row, space } from '../../ui';

/** The pools in which a restore of the server cost the farmer their place. */
export function LostPools({ inset }: { inset?: boolean }): ReactElement | null {
  const { t } = useTexts();
  const lost = useFarmerState(({ beforeRestore, pools }) =>
    Object.values(beforeRestore).filter(({ view }) => !(view.id in pools)),
  );
  if (lost.length === 0) return null;
  return (
    <View style={inset && { paddingHorizontal: space.lg }}>
      {lost.map(({ view }) => (
        <Row
          key={view.id}
          icon="warning"
          label={view.crop}
          note={t('restore.title')}
          onPress={() => openPage(view.id, 'earlier')}
        />
      ))}
    </View>
  );
}

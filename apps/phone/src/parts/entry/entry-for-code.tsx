import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import * as z from 'zod';
import { useFarmer, useTexts } from '../../hooks';
import { Row, space, useColors } from '../../ui';

/** The draft that holds the code of the pool for which an entry is being made ready with no signal. */
export const ENTRY_CODE = { name: 'entryCode', schema: z.string().nullable() };

/** Leads back to an entry that still needs its pool to be joined. */
export function EntryForCodeBar(): ReactElement | null {
  const { t } = useTexts();
  const { drafts } = useFarmer();
  const { cautionGround } = useColors();
  // Only the join screen changes the draft, so it is read again whenever that closes.
  const code = usePathname() === '/join' ? null : drafts.read(ENTRY_CODE.name, ENTRY_CODE.schema);
  if (!code) return null;
  return (
    <View style={{ paddingHorizontal: space.lg, backgroundColor: cautionGround }}>
      <Row icon="sack" label={t('join.prepared.reminder')} onPress={() => router.navigate('/join')} />
    </View>
  );
}

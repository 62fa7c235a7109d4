import type { Currency } from '@crop-pool/core';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePorts, useTexts } from '../../hooks';
import { Empty, Field, List, Row, Screen, space } from '../../ui';
import { currencyName, findCurrencies } from './currency-names';

interface CurrencyPickerProps {
  onPick(currency: Currency): void;
  onBack(): void;
}

export function CurrencyPicker({ onPick, onBack }: CurrencyPickerProps): ReactElement {
  const { t, language } = useTexts();
  const ports = usePorts();
  const [search, setSearch] = useState('');
  const found = useMemo(() => {
    // ISO 4217 codes start with their country's code, so the phone's own region can come first.
    const regions = ports.deviceLanguages().flatMap((tag) => tag.split('-'));
    const isLocal = ({ code }: Currency): number => Number(!search && regions.includes(code.slice(0, 2)));
    return findCurrencies(search, language).sort((a, b) => isLocal(b) - isLocal(a));
  }, [ports, search, language]);

  return (
    <Screen title={t('create.currency')} onBack={onBack} scroll={false}>
      <View style={{ padding: space.lg, paddingBottom: space.xs }}>
        <Field
          label={t('create.currencySearch')}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => found.length === 1 && found.forEach((only) => onPick(only))}
        />
      </View>
      <List
        data={found}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <Row label={currencyName(item, language)} figure={item.code} onPress={() => onPick(item)} />
        )}
        ListEmptyComponent={
          <Empty icon="search" title={t('create.noCurrency')} text={t('create.noCurrencyText')} />
        }
      />
    </Screen>
  );
}

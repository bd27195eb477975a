import { listTimezonesEndpoint } from '@save-search/contract';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NOT_LIVE } from '../../../data/api/queryClient';
import { useAccount } from '../../../data/hooks/useAccount';
import { useEndpointQuery } from '../../../data/hooks/useEndpoint';
import { useDevice } from '../../../device/DeviceProvider';
import {
  EmptyState,
  ErrorState,
  Header,
  Illustration,
  RowListSkeleton,
  Screen,
  SearchField,
  sizes,
  spacing,
} from '../../../ui';
import { TimezoneList } from './TimezoneList';
import { searchTimezones } from './timezoneOptions';

export function TimezoneScreen(): ReactElement {
  const { t } = useTranslation();
  const { localization } = useDevice();
  const { timezone } = useAccount();
  const { data, error, refetch } = useEndpointQuery(listTimezonesEndpoint, {}, { meta: NOT_LIVE });
  const [query, setQuery] = useState('');
  const matches = searchTimezones(data?.timezones ?? [], query, [timezone, localization.getTimeZone()]);

  const header = (
    <>
      <Header leading="back" title={t('settings.timezone.title')} />
      <View style={styles.search}>
        <SearchField label={t('settings.timezone.search')} value={query} onChangeText={setQuery} />
      </View>
    </>
  );

  if (!data) {
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <RowListSkeleton count={8} />}
      </Screen>
    );
  }
  if (matches.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<Illustration icon={Globe} tone="document" />}
          title={t('settings.timezone.emptyTitle')}
          message={t('settings.timezone.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} layout="fill">
      <TimezoneList timezones={matches} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm } });

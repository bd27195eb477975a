import { useNavigation } from '@react-navigation/native';
import type { TimezoneOption } from '@save-search/contract';
import { FixedOffsetZone, IANAZone } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount, useUpdateAccount } from '../../../data/hooks/useAccount';
import { useDevice } from '../../../device/DeviceProvider';
import {
  Footnote,
  ListCell,
  OptionRow,
  sizes,
  spacing,
  useBottomInset,
  useErrorToast,
  useToast,
  VirtualList,
} from '../../../ui';
import { getCityName } from './timezoneOptions';

export function TimezoneList({ timezones }: { timezones: TimezoneOption[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const showToast = useToast();
  const showError = useErrorToast();
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const selectedName = updateAccount.isPending ? updateAccount.variables.timezone : account.timezone;

  function selectTimezone(timezone: string): void {
    // The phone's time zone database can be older than the server's.
    if (IANAZone.isValidZone(timezone)) {
      updateAccount.mutate({ timezone }, { onSuccess: () => navigation.goBack(), onError: showError });
    } else {
      showToast({ message: t('settings.timezone.unsupported'), isError: true });
    }
  }

  return (
    <VirtualList
      data={timezones}
      keyExtractor={(timezone) => timezone.name}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === timezones.length - 1}>
          <TimezoneRow
            timezone={item}
            isSelected={item.name === selectedName}
            onPress={() => selectTimezone(item.name)}
          />
        </ListCell>
      )}
      ListHeaderComponent={<Footnote text={t('settings.timezone.explanation')} style={styles.explanation} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom: bottomInset }}
    />
  );
}

interface TimezoneRowProps {
  timezone: TimezoneOption;
  isSelected: boolean;
  onPress: () => void;
}

function TimezoneRow({ timezone: { name, countryName, offsetMinutes }, ...rowProps }: TimezoneRowProps): ReactElement {
  const { t } = useTranslation();
  const { localization } = useDevice();
  const offset = FixedOffsetZone.instance(offsetMinutes).name;

  return (
    <OptionRow
      {...rowProps}
      title={getCityName(name)}
      subtitle={countryName ? t('settings.timezone.description', { country: countryName, offset }) : undefined}
      value={name === localization.getTimeZone() ? t('settings.timezone.thisPhone') : undefined}
    />
  );
}

const styles = StyleSheet.create({ explanation: { paddingTop: spacing.xs, paddingBottom: spacing.md } });

import type { ItemSummary } from '@save-search/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/DeviceProvider';
import type { MapLocation } from '../../../device/links';
import { Button, useToast } from '../../../ui';

export function OpenMapButton({ item }: { item: Pick<ItemSummary, 'lat' | 'lng' | 'title'> }): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showToast = useToast();
  const { lat: latitude, lng: longitude, title: label } = item;
  if (latitude === null || longitude === null) {
    return null;
  }

  function openMap(location: MapLocation): void {
    links.openMap(location).catch(() => showToast({ message: t('detail.location.openFailed'), isError: true }));
  }

  return (
    <Button
      icon={Navigation}
      label={t('detail.location.open')}
      onPress={() => openMap({ latitude, longitude, label })}
    />
  );
}

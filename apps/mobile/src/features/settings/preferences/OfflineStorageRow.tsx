import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCacheUsage } from '../../../data/hooks/useCacheUsage';
import { usePreference } from '../../../data/hooks/usePreference';
import { CACHE_SIZES } from '../../../data/storage/preferences';
import { ListRow, ListSection, OptionRow, Sheet, useFormatter } from '../../../ui';

export function OfflineStorageRow(): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const { data: usage } = useCacheUsage();
  const [cacheSize, setCacheSize] = usePreference('cacheSize');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={CloudDownload}
        tone="location"
        title={t('settings.storage.title')}
        value={usage && formatFileSize(usage.sizeBytes)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={t('settings.storage.title')} onClose={() => setIsSheetVisible(false)}>
        {usage && (
          <ListSection>
            <ListRow
              variant="strong"
              icon={CloudDownload}
              tone="location"
              title={formatFileSize(usage.sizeBytes)}
              subtitle={t('settings.storage.usage', { count: usage.itemCount })}
            />
          </ListSection>
        )}
        <ListSection title={t('settings.storage.keep')} footnote={t('settings.storage.footnote')}>
          {CACHE_SIZES.map((itemCount) => (
            <OptionRow
              key={itemCount}
              title={t('settings.storage.option', { itemCount })}
              isSelected={itemCount === cacheSize}
              onPress={() => setCacheSize(itemCount)}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}

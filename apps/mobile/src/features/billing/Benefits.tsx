import { FREE_ITEM_LIMIT } from '@save-search/contract';
import Bell from 'lucide-react-native/icons/bell';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../ui';

const BENEFITS = [
  { name: 'saves', icon: InfinityIcon, tone: 'link' },
  { name: 'articles', icon: ShieldCheck, tone: 'location' },
  { name: 'reminders', icon: Bell, tone: 'voice' },
  { name: 'receipts', icon: ReceiptText, tone: 'photo' },
] as const;

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      {BENEFITS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          variant="strong"
          icon={icon}
          tone={tone}
          title={t(`billing.benefits.${name}.title`)}
          subtitle={t(`billing.benefits.${name}.description`, { limit: FREE_ITEM_LIMIT })}
        />
      ))}
    </View>
  );
}

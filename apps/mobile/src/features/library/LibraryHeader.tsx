import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../data/hooks/usePreference';
import { Header, IconButton } from '../../ui';
import type { ItemSelection } from './useItemSelection';

interface LibraryHeaderProps {
  selection: ItemSelection;
  hasLayoutButton: boolean;
}

export function LibraryHeader({ selection, hasLayoutButton }: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [layout, setLayout] = usePreference('libraryLayout');

  if (selection.isActive) {
    const title = t('library.selection.count', { count: selection.selectedItems.length });
    return <Header leading="close" onLeadingPress={selection.clearSelection} title={title} />;
  }

  const layoutButton =
    layout === 'list' ? (
      <IconButton icon={LayoutGrid} label={t('library.showGrid')} onPress={() => setLayout('grid')} />
    ) : (
      <IconButton icon={List} label={t('library.showList')} onPress={() => setLayout('list')} />
    );
  return <Header leading="menu" title={t('drawer.library')} actions={hasLayoutButton && layoutButton} />;
}

import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReaderContent } from '../../data/hooks/useReaderContent';
import { EmptyState, Header, IconButton, Illustration, Screen, useBackButton, type Action } from '../../ui';
import { useOpenWebPage } from '../detail/link/useOpenWebPage';
import { AppearancePanel } from './AppearancePanel';
import { Article } from './Article';
import { splitMarkdown, splitPlainText, type Block } from './blocks';
import { ReadingProgress } from './ReadingProgress';

interface ReaderProps {
  content: ReaderContent;
  onPositionChange: (position: number) => void;
}

export function Reader({ content, onPositionChange }: ReaderProps): ReactElement {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  const { url, articleText, documentText, transcript, ocrText } = content.item;
  const markdown = content.archive?.markdown;
  const plainText = articleText || documentText || transcript || ocrText || '';
  const blocks = useMemo(() => (markdown ? splitMarkdown(markdown) : splitPlainText(plainText)), [markdown, plainText]);
  const openOriginalAction =
    url === null
      ? undefined
      : { label: t('detail.link.openOriginal'), icon: ExternalLink, onPress: () => openWebPage(url) };

  if (blocks.length === 0) {
    return (
      <Screen header={<Header leading="back" />}>
        <EmptyState
          illustration={<Illustration icon={BookOpen} tone="link" />}
          title={t('reader.empty.title')}
          message={t('reader.empty.message')}
          action={openOriginalAction}
        />
      </Screen>
    );
  }
  return (
    <ArticleView
      content={content}
      blocks={blocks}
      openOriginalAction={openOriginalAction}
      onPositionChange={onPositionChange}
    />
  );
}

interface ArticleViewProps extends ReaderProps {
  blocks: Block[];
  openOriginalAction: Action | undefined;
}

function ArticleView({ content, blocks, openOriginalAction, onPositionChange }: ArticleViewProps): ReactElement {
  const { t } = useTranslation();
  const [progressPercent, setProgressPercent] = useState(0);
  const [isPanelVisible, setIsPanelVisible] = useState(false);
  const hidePanel = useCallback(() => setIsPanelVisible(false), []);
  useBackButton({ isEnabled: isPanelVisible, onPress: hidePanel });

  const actions = (
    <>
      <IconButton
        icon={ALargeSmall}
        label={t('reader.appearance')}
        color={isPanelVisible ? 'accent' : 'primary'}
        onPress={() => setIsPanelVisible(!isPanelVisible)}
      />
      {openOriginalAction && <IconButton {...openOriginalAction} />}
    </>
  );
  return (
    <Screen
      layout="fill"
      header={<Header leading="back" actions={actions} />}
      floatingBar={isPanelVisible && <AppearancePanel />}
    >
      <ReadingProgress percent={progressPercent} />
      <Article
        {...content}
        blocks={blocks}
        onDragStart={hidePanel}
        onProgressChange={setProgressPercent}
        onPositionChange={onPositionChange}
      />
    </Screen>
  );
}

import { webUrlSchema, type Archive } from '@save-search/contract';
import type { ReactNode } from 'react';
import { Text, type TextStyle, type ViewStyle } from 'react-native';
import { Renderer } from 'react-native-marked';
import { Column } from '../../../ui';
import { ArticleText } from '../ArticleText';
import { ArticleImage } from './ArticleImage';
import { ArticleTable } from './ArticleTable';
import { BlockQuote, CodeBlock, Heading, List, SectionBreak } from './BlockElements';
import { InlineLink, InlineText, type InlineFormat } from './InlineElements';

/** The line break of a table cell. Examples: `<br>`, `<br />`. */
const LINE_BREAK_TAG = /^<br\s*\/?>$/i;

/**
 * Renders markdown with the app's components. It ignores the library's styles, which reset the font in each nested
 * span: here a block sets the font and its spans inherit it.
 */
export class ArticleRenderer extends Renderer {
  private readonly imageUrisByName: Map<string, string>;

  constructor(imageUrls: Archive['imageUrls'] = {}) {
    super();
    this.imageUrisByName = new Map(Object.entries(imageUrls));
  }

  override paragraph(children: ReactNode[]): ReactNode {
    return (
      <Column key={this.getKey()} gap="sm">
        {children}
      </Column>
    );
  }

  override heading(children: ReactNode, _style?: TextStyle, depth = 1): ReactNode {
    return (
      <Heading key={this.getKey()} depth={depth}>
        {children}
      </Heading>
    );
  }

  override blockquote(children: ReactNode[]): ReactNode {
    return <BlockQuote key={this.getKey()}>{children}</BlockQuote>;
  }

  override code(code: string): ReactNode {
    return <CodeBlock key={this.getKey()} code={code} />;
  }

  override hr(): ReactNode {
    return <SectionBreak key={this.getKey()} />;
  }

  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _style?: ViewStyle,
    _textStyle?: TextStyle,
    start = 1,
  ): ReactNode {
    return <List key={this.getKey()} items={items} firstNumber={isOrdered ? start : null} />;
  }

  override listItem(children: ReactNode[]): ReactNode {
    return this.paragraph(children);
  }

  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    return <ArticleTable key={this.getKey()} header={header} rows={rows} />;
  }

  /** Only the archive's own images are loaded, so reading contacts no other host. */
  override image(name: string, description?: string): ReactNode {
    const uri = this.imageUrisByName.get(name);
    return uri ? <ArticleImage key={this.getKey()} uri={uri} description={description} /> : null;
  }

  override linkImage(_url: string, name: string, description?: string): ReactNode {
    return this.image(name, description);
  }

  /** The parser passes a string for a span, and an array for the spans of one block. */
  override text(content: string | ReactNode[]): ReactNode {
    const Component = typeof content === 'string' ? Text : ArticleText;
    return <Component key={this.getKey()}>{content}</Component>;
  }

  override escape(character: string): ReactNode {
    return this.text(character);
  }

  override html(source: string): ReactNode {
    return LINE_BREAK_TAG.test(source) ? this.br() : this.text([source]);
  }

  /** A link with any scheme other than HTTP or HTTPS is plain text. */
  override link(children: ReactNode, url: string): ReactNode {
    if (!webUrlSchema.safeParse(url).success) {
      return <Text key={this.getKey()}>{children}</Text>;
    }
    return (
      <InlineLink key={this.getKey()} url={url}>
        {children}
      </InlineLink>
    );
  }

  override strong(children: ReactNode): ReactNode {
    return this.renderSpan('strong', children);
  }

  override em(children: ReactNode): ReactNode {
    return this.renderSpan('emphasis', children);
  }

  override del(children: ReactNode): ReactNode {
    return this.renderSpan('strikethrough', children);
  }

  override codespan(code: string): ReactNode {
    return this.renderSpan('code', code);
  }

  private renderSpan(format: InlineFormat, children: ReactNode): ReactNode {
    return (
      <InlineText key={this.getKey()} format={format}>
        {children}
      </InlineText>
    );
  }
}

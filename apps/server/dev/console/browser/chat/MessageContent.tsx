import { ChevronRight, LayoutTemplate, MapPin } from 'lucide-preact';
import type { VNode } from 'preact';
import type { ChatContent, ListContent, LocationContent, TemplateContent, UserContent } from '../../consoleContract.ts';
import { renderTemplate } from '../templates.ts';
import { FileAttachment } from './FileAttachment.tsx';
import { MessageText } from './MessageText.tsx';

interface ContentProps<Content> {
  content: Content;
  onSelect(selection: UserContent): void;
}

function SelectionRows({ content: rows, onSelect }: ContentProps<ListContent['rows']>): VNode {
  return (
    <div class="selection-rows">
      {rows.map(({ selectionId, title, description }) => (
        <button
          key={selectionId}
          type="button"
          onClick={() => onSelect({ kind: 'selection', selectionId, text: title })}
        >
          <span class="row-text">
            <strong>{title}</strong>
            <span class="caption">{description}</span>
          </span>
          <ChevronRight size={16} />
        </button>
      ))}
    </div>
  );
}

function Template({ content, onSelect }: ContentProps<TemplateContent>): VNode {
  const { name, buttonSelectionId: selectionId } = content;
  const { text, buttonLabel } = renderTemplate(content);
  return (
    <>
      <p class="bubble-label">
        <LayoutTemplate size={14} /> Template {name}
      </p>
      <MessageText text={text} />
      {selectionId && (
        <SelectionRows content={[{ selectionId, title: buttonLabel, description: '' }]} onSelect={onSelect} />
      )}
    </>
  );
}

function Location({ content }: { content: LocationContent }): VNode {
  return (
    <div class="location">
      <div class="location-map">
        <MapPin size={28} />
      </div>
      <p class="row-text">
        <strong>{content.placeName || 'Location'}</strong>
        <span class="caption">{content.placeAddress || `${content.lat}, ${content.lng}`}</span>
      </p>
    </div>
  );
}

export function MessageContent({ content, onSelect }: ContentProps<ChatContent>): VNode {
  switch (content.kind) {
    case 'text':
    case 'selection':
      return <MessageText text={content.text} />;
    case 'file':
      return (
        <>
          <FileAttachment file={content} />
          {content.caption && <MessageText text={content.caption} />}
        </>
      );
    case 'location':
      return <Location content={content} />;
    case 'list':
      return (
        <>
          <MessageText text={content.text} />
          <SelectionRows content={content.rows} onSelect={onSelect} />
        </>
      );
    case 'template':
      return <Template content={content} onSelect={onSelect} />;
  }
}

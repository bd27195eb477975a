import { ChevronRight, LayoutTemplate, MapPin } from 'lucide-preact';
import type { VNode } from 'preact';
import type { ChatContent, LocationContent, SelectionRow, UserContent } from '../../consoleContract.ts';
import { FileAttachment } from './FileAttachment.tsx';
import { MessageText } from './MessageText.tsx';

type SelectionHandler = (selection: UserContent) => void;

function SelectionRows({ rows, onSelect }: { rows: SelectionRow[]; onSelect: SelectionHandler }): VNode {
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

export function MessageContent({ content, onSelect }: { content: ChatContent; onSelect: SelectionHandler }): VNode {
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
          <SelectionRows rows={content.rows} onSelect={onSelect} />
        </>
      );
    case 'template':
      return (
        <>
          <p class="bubble-label">
            <LayoutTemplate size={14} /> Template {content.name}
          </p>
          <MessageText text={content.text} />
          {content.rows.length > 0 && <SelectionRows rows={content.rows} onSelect={onSelect} />}
        </>
      );
  }
}

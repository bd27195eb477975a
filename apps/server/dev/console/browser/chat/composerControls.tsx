import { Paperclip, SendHorizontal, Trash2, X } from 'lucide-preact';
import type { RefObject, VNode } from 'preact';
import { useRef } from 'preact/hooks';
import { IconButton } from '../controls.tsx';
import { formatFileSize } from '../labels.ts';

/** The composer's text. The page owns it, because a link in the app can fill it. */
export interface Draft {
  text: string;
  inputRef: RefObject<HTMLTextAreaElement>;
  setText(text: string): void;
}

interface DraftInputProps {
  draft: Draft;
  placeholder: string;
  isReadOnly: boolean;
  onSubmit(): void;
}

export function DraftInput({ draft, placeholder, isReadOnly, onSubmit }: DraftInputProps): VNode {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) {
      event.preventDefault();
      onSubmit();
    }
  }

  return (
    <textarea
      ref={draft.inputRef}
      aria-label="Message"
      placeholder={placeholder}
      dir="auto"
      rows={1}
      value={draft.text}
      readOnly={isReadOnly}
      onInput={(event) => draft.setText(event.currentTarget.value)}
      onKeyDown={handleKeyDown}
    />
  );
}

export function AttachedFile({ file, onRemove }: { file: File; onRemove(): void }): VNode {
  return (
    <div class="composer-attachment">
      <p class="quote row-text">
        <strong>{file.name}</strong>
        <span>{formatFileSize(file.size)}</span>
      </p>
      <IconButton icon={X} label={`Remove ${file.name}`} onClick={onRemove} />
    </div>
  );
}

export function AttachButton({ onSelect }: { onSelect(files: FileList | null): void }): VNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange({ currentTarget: input }: { currentTarget: HTMLInputElement }): void {
    onSelect(input.files);
    // Without the reset, selecting the same file again fires no event.
    input.value = '';
  }

  return (
    <>
      <input ref={inputRef} type="file" multiple hidden onChange={handleChange} />
      <IconButton icon={Paperclip} label="Attach files" onClick={() => inputRef.current?.click()} />
    </>
  );
}

export function RecordingBar({ onDiscard, onSend }: { onDiscard(): void; onSend(): void }): VNode {
  return (
    <div class="composer">
      <IconButton icon={Trash2} label="Discard recording" onClick={onDiscard} />
      <p class="recording" role="status">
        Recording…
      </p>
      <IconButton icon={SendHorizontal} label="Send" variant="primary" onClick={onSend} />
    </div>
  );
}

import { MapPin, Mic, Paperclip, SendHorizontal, Trash2, X } from 'lucide-preact';
import type { RefObject, VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';
import type { UserContent } from '../../consoleContract.ts';
import { uploadFile, uploadRecording } from '../consoleApi.ts';
import { IconButton } from '../controls.tsx';
import { formatFileSize } from '../labels.ts';
import type { ActionRunner } from '../useAction.ts';
import { LocationDialog } from './LocationDialog.tsx';
import { useAttachments } from './useAttachments.ts';
import { useRecorder } from './useRecorder.ts';

/** The composer's text. The page owns it, because a link in the app can fill it. */
export interface Draft {
  text: string;
  inputRef: RefObject<HTMLTextAreaElement>;
  setText(text: string): void;
}

interface ComposerProps {
  draft: Draft;
  actions: ActionRunner;
  onSend(content: UserContent): Promise<void>;
}

function AttachedFile({ file, onRemove }: { file: File; onRemove(): void }): VNode {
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

function AttachButton({ onSelect }: { onSelect(files: FileList | null): void }): VNode {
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

export function Composer({ draft, actions, onSend }: ComposerProps): VNode {
  const { files, addFiles, removeFile } = useAttachments();
  const recorder = useRecorder();
  const [isLocationOpen, setIsLocationOpen] = useState(false);
  const text = draft.text.trim();
  const hasContent = text !== '' || files.length > 0;

  /** The text is the first file's caption. Each part is cleared once it is sent, so a failure loses nothing. */
  async function sendDraft(): Promise<void> {
    if (files.length === 0) {
      await onSend({ kind: 'text', text });
    }
    for (const [index, file] of files.entries()) {
      await onSend(await uploadFile(file, index === 0 ? text : ''));
      removeFile(file);
    }
    draft.setText('');
  }

  async function sendRecording(): Promise<void> {
    await onSend(await uploadRecording(await recorder.stopRecording()));
  }

  function submitDraft(): void {
    if (hasContent && !actions.isPending) {
      actions.runAction(sendDraft);
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter' && !event.shiftKey && !event.isComposing) {
      event.preventDefault();
      submitDraft();
    }
  }

  if (recorder.isRecording) {
    return (
      <div class="composer">
        <IconButton icon={Trash2} label="Discard recording" onClick={recorder.stopRecording} />
        <p class="recording" role="status">
          Recording…
        </p>
        <IconButton
          icon={SendHorizontal}
          label="Send"
          variant="primary"
          onClick={() => actions.runAction(sendRecording)}
        />
      </div>
    );
  }
  return (
    <>
      {files.map((file, index) => (
        <AttachedFile key={index} file={file} onRemove={() => removeFile(file)} />
      ))}
      <div class="composer">
        <AttachButton onSelect={addFiles} />
        <IconButton icon={MapPin} label="Share a location" onClick={() => setIsLocationOpen(true)} />
        <textarea
          ref={draft.inputRef}
          aria-label="Message"
          placeholder={files.length > 0 ? 'Add a caption' : 'Message, or /help'}
          dir="auto"
          rows={1}
          value={draft.text}
          readOnly={actions.isPending}
          onInput={(event) => draft.setText(event.currentTarget.value)}
          onKeyDown={handleKeyDown}
        />
        {hasContent ? (
          <IconButton icon={SendHorizontal} label="Send" variant="primary" onClick={submitDraft} />
        ) : (
          <IconButton
            icon={Mic}
            label="Record a voice note"
            variant="primary"
            onClick={() => actions.runAction(recorder.startRecording)}
          />
        )}
      </div>
      {isLocationOpen && <LocationDialog onSend={onSend} onClose={() => setIsLocationOpen(false)} />}
    </>
  );
}

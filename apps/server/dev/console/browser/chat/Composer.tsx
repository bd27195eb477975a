import { MapPin, Mic, SendHorizontal } from 'lucide-preact';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import type { UserContent } from '../../consoleContract.ts';
import { uploadFile, uploadRecording } from '../consoleApi.ts';
import { IconButton } from '../controls.tsx';
import type { ActionRunner } from '../useAction.ts';
import { AttachButton, AttachedFile, DraftInput, RecordingBar, type Draft } from './composerControls.tsx';
import { LocationDialog } from './LocationDialog.tsx';
import { useAttachments } from './useAttachments.ts';
import { useRecorder } from './useRecorder.ts';

interface ComposerProps {
  draft: Draft;
  actions: ActionRunner;
  onSend(content: UserContent): Promise<void>;
}

export function Composer({ draft, actions, onSend }: ComposerProps): VNode {
  const { files, addFiles, removeFile } = useAttachments();
  const recorder = useRecorder();
  const [isLocationOpen, setIsLocationOpen] = useState(false);
  const text = draft.text.trim();
  const hasContent = text !== '' || files.length > 0;
  const placeholder = files.length > 0 ? 'Add a caption' : 'Message, or /help';

  /** The text is the first file's caption. A failure keeps what has not been sent. */
  async function sendDraft(): Promise<void> {
    if (files.length === 0) {
      await onSend({ kind: 'text', text });
      draft.setText('');
    }
    for (const [index, file] of files.entries()) {
      await onSend(await uploadFile(file, index === 0 ? text : ''));
      removeFile(file);
      draft.setText('');
    }
  }

  async function sendRecording(): Promise<void> {
    await onSend(await uploadRecording(await recorder.stopRecording()));
  }

  function submitDraft(): void {
    if (hasContent && !actions.isPending) {
      actions.runAction(sendDraft);
    }
  }

  if (recorder.isRecording) {
    return <RecordingBar onDiscard={recorder.stopRecording} onSend={() => actions.runAction(sendRecording)} />;
  }
  return (
    <>
      {files.map((file, index) => (
        <AttachedFile key={index} file={file} onRemove={() => removeFile(file)} />
      ))}
      <div class="composer">
        <AttachButton onSelect={addFiles} />
        <IconButton icon={MapPin} label="Share a location" onClick={() => setIsLocationOpen(true)} />
        <DraftInput draft={draft} placeholder={placeholder} isReadOnly={actions.isPending} onSubmit={submitDraft} />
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

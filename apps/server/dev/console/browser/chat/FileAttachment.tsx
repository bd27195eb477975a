import { FileText } from 'lucide-preact';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import type { FileContent } from '../../consoleContract.ts';
import { getFileUrl } from '../consoleApi.ts';
import { formatFileSize } from '../labels.ts';
import { getToneStyle } from '../tones.ts';
import { VoicePlayer } from './VoicePlayer.tsx';

/** Shows media in place. Any other file, and media that the browser cannot decode, is a download. */
export function FileAttachment({ file }: { file: FileContent }): VNode {
  const [mediaType, setMediaType] = useState(file.mimeType.split('/')[0]);
  const url = getFileUrl(file);
  const showAsDownload = (): void => setMediaType(undefined);

  switch (mediaType) {
    case 'image':
      return <img class="media" src={url} alt={file.fileName} onError={showAsDownload} />;
    case 'video':
      return <video class="media" src={url} controls onError={showAsDownload} />;
    case 'audio':
      return <VoicePlayer url={url} onError={showAsDownload} />;
    default:
      return (
        <a class="document" href={url} download={file.fileName}>
          <span class="tone-icon" style={getToneStyle('document')}>
            <FileText size={18} />
          </span>
          <span class="row-text">
            <strong>{file.fileName}</strong>
            <span class="caption">{formatFileSize(file.sizeBytes)}</span>
          </span>
        </a>
      );
  }
}

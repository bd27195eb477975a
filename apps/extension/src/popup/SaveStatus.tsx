import { BookmarkCheck, Check, CircleAlert, LoaderCircle, Sparkles } from 'lucide-preact';
import type { VNode } from 'preact';
import { getMessage } from '../getMessage.ts';
import { StatusHeader } from '../ui/StatusHeader.tsx';
import type { SaveResult } from '../workerMessages.ts';

export function SaveStatus({ result }: { result: SaveResult | undefined }): VNode {
  if (!result) {
    return (
      <StatusHeader
        icon={LoaderCircle}
        variant="busy"
        title={getMessage('saving')}
        message={getMessage('savingMessage')}
      />
    );
  }
  if (result.status === 'failed') {
    return result.reason === 'itemLimitReached' ? (
      <StatusHeader icon={Sparkles} variant="warning" title={getMessage('limitReached')} />
    ) : (
      <StatusHeader icon={CircleAlert} variant="danger" title={getMessage('failed')} />
    );
  }
  if (result.isDuplicate) {
    const date = new Date(result.createdAt).toLocaleDateString(getMessage('locale'), { dateStyle: 'long' });
    return (
      <StatusHeader
        icon={BookmarkCheck}
        title={getMessage('duplicate')}
        message={getMessage('duplicateMessage', date)}
      />
    );
  }
  return <StatusHeader icon={Check} title={getMessage('saved')} message={getMessage('savedMessage')} />;
}

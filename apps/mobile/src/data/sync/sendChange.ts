import {
  createItemEndpoint,
  createUploadEndpoint,
  editItemEndpoint,
  itemSchema,
  retryItemEndpoint,
  type Item,
  type NewUpload,
} from '@save-search/contract';
import { ApiError } from '../api/errors';
import type { OutboxEntry } from '../outbox/change';
import { getUploadPath } from '../storage/filePaths';
import type { SyncContext } from './syncContext';

async function sendUpload({ activity, api, device }: SyncContext, upload: NewUpload): Promise<Item> {
  const path = getUploadPath(upload.id);
  // The transfer would report a missing file as a network error, which is retried without end.
  if (!(await device.files.hasFile(path))) {
    throw new ApiError('invalid_request', `No file at path ${path}`);
  }

  const { uploadUrl } = await api.callEndpoint(createUploadEndpoint, { body: upload });
  const onProgress = (fraction: number): void => activity.setState({ upload: { itemId: upload.id, fraction } });
  try {
    onProgress(0);
    return itemSchema.parse(await api.uploadFile({ method: 'PUT', url: uploadUrl, path, onProgress }));
  } finally {
    activity.setState({ upload: null });
  }
}

/** Returns the item as it is after the change. For a duplicate save, that is the existing item. */
export function sendChange(context: SyncContext, { itemId, change }: OutboxEntry): Promise<Item> {
  switch (change.kind) {
    case 'create':
      return context.api.callEndpoint(createItemEndpoint, { body: change.newItem });
    case 'upload':
      return sendUpload(context, change.upload);
    case 'edit':
      return context.api.callEndpoint(editItemEndpoint, { params: { id: itemId }, body: change.edit });
    case 'retry':
      return context.api.callEndpoint(retryItemEndpoint, { params: { id: itemId } });
  }
}

import { EXPORT_MIME_TYPES, exportLibraryRoute, type ExportFormat } from '@save-search/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { buildEndpointPath } from '../../../data/api/endpointPath';
import { useApiClient } from '../../../data/hooks/useEndpoint';
import { useDevice } from '../../../device/DeviceProvider';
import { getTemporaryPath } from '../../../device/files';
import { useErrorToast, useFormatter } from '../../../ui';

interface LibraryExport {
  exportLibrary: (format: ExportFormat) => void;
  /** Null unless an export is in progress. The server streams the file, so its total size is unknown. */
  progress: { format: ExportFormat; byteCount: number } | null;
}

/** Downloads the library as a file and hands it to the system's share sheet. */
export function useLibraryExport(): LibraryExport {
  const api = useApiClient();
  const { share } = useDevice();
  const { today } = useFormatter();
  const showError = useErrorToast();
  const [byteCount, setByteCount] = useState(0);

  const mutation = useMutation({
    mutationFn: async (format: ExportFormat) => {
      const url = buildEndpointPath(exportLibraryRoute.url, { query: { format } });
      const path = getTemporaryPath('export', `save-search-${today}.${format}`);
      await api.downloadFile({ url, path, onBytesReceived: setByteCount });
      await share.shareFile({ path, mimeType: EXPORT_MIME_TYPES[format] });
    },
    onMutate: () => setByteCount(0),
    // The export continues after its sheet is dismissed, so the sheet cannot show the error.
    onError: showError,
  });

  return {
    exportLibrary: mutation.mutate,
    progress: mutation.isPending ? { format: mutation.variables, byteCount } : null,
  };
}

import { createImportEndpoint, listImportsEndpoint, type ImportJob, type ImportSource } from '@save-search/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { buildEndpointPath } from '../../data/api/endpointPath';
import { getEndpointQueryKey } from '../../data/api/queryClient';
import { useApiClient } from '../../data/hooks/useEndpoint';
import type { PickedFile } from '../../device/filePickers';

export interface ImportRequest {
  source: ImportSource;
  file: PickedFile;
}

export interface ImportUpload {
  mutation: UseMutationResult<ImportJob, Error, ImportRequest>;
  /** Runs from 0 to 1 while the mutation is pending. */
  fraction: number;
}

export function useImportUpload(): ImportUpload {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const [fraction, setFraction] = useState(0);

  async function uploadFile({ source, file }: ImportRequest): Promise<ImportJob> {
    setFraction(0);
    const url = buildEndpointPath(createImportEndpoint.url, { query: { source, fileName: file.fileName } });
    const response = await api.uploadFile({ method: 'POST', url, path: file.path, onProgress: setFraction });
    return createImportEndpoint.schema.response[200].parse(response);
  }

  const mutation = useMutation({
    mutationFn: uploadFile,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getEndpointQueryKey(listImportsEndpoint) }),
  });
  return { mutation, fraction };
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useAuth } from '../contexts/AuthContext';
import { downloadFile, fetchFileMetadata, uploadFile } from '../services/filesService';

// These queries read the phone's files, so they run offline and their results are never persisted.
const LOCAL_QUERY_OPTIONS = { networkMode: 'always', gcTime: 5 * 60_000, meta: { isPersisted: false } };

export function useFileMetadata(fileId) {
  return useQuery({
    queryKey: ['files', fileId],
    queryFn: () => fetchFileMetadata(fileId),
    enabled: Boolean(fileId),
  });
}

function useDownload({ fileId, size, sizeBytes, version, name, mime }) {
  const { localFiles } = useAdapters();
  const { scopeKey } = useAuth();
  const target = { area: 'cache', id: [scopeKey.replace('/', '_'), fileId, version].join('_'), name, mime };

  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['fileDownloads', fileId, version],
    async queryFn() {
      await downloadFile(localFiles, { fileId, size, sizeBytes, target });
      return { file: target, uri: await localFiles.getUri(target) };
    },
    refetchOnReconnect: true,
  });
}

/** Download the file that `metadata` describes, once per user. The data is `{file, uri}`. */
export function useDownloadedFile({ id, sha256, sizeBytes, name, mime }) {
  return useDownload({ fileId: id, version: sha256, sizeBytes, name, mime });
}

/** Download one `size` of an image, once per user. The data is `{file, uri}`. */
export function useDownloadedImage(fileId, size) {
  return useDownload({ fileId, size, version: size, name: 'Photo', mime: '' });
}

/** Resolve the LocalFile `file`. The data is `{uri}`. */
export function useLocalFileUri(file) {
  const { localFiles } = useAdapters();

  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['localFiles', file.id],
    queryFn: async () => ({ uri: await localFiles.getUri(file) }),
  });
}

/** A mutation that uploads one LocalFile at a time to `path`, with `progress` from 0 to 1 and `cancel`. */
export function useFileUpload(path = '/files') {
  const { localFiles } = useAdapters();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);
  const mutation = useMutation({
    mutationFn(file) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setProgress(0);
      return uploadFile(localFiles, file, {
        path,
        onProgress: setProgress,
        signal: controllerRef.current.signal,
      });
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancel() {
    controllerRef.current?.abort();
    mutation.reset();
  }

  return { ...mutation, progress, cancel };
}

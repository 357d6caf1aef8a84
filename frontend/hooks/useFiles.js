import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useAuth } from '../contexts/AuthContext';
import { useNetwork } from '../contexts/NetworkContext';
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

/** Return `getDownloadOptions(download)`, which gives the query options that download one version of a file. */
function useDownloadOptions() {
  const { localFiles } = useAdapters();
  const { scopeKey } = useAuth();

  return ({ fileId, size, sizeBytes, version = size, name = 'Photo', mime = '' }) => {
    const target = { area: 'cache', id: [scopeKey.replace('/', '_'), fileId, version].join('_'), name, mime };
    return {
      ...LOCAL_QUERY_OPTIONS,
      queryKey: ['fileDownloads', fileId, version],
      async queryFn() {
        await downloadFile(localFiles, { fileId, size, sizeBytes, target });
        return { file: target, uri: await localFiles.getUri(target) };
      },
      refetchOnReconnect: true,
    };
  };
}

/** Download the file that `metadata` describes, once per user. The data is `{file, uri}`. */
export function useDownloadedFile({ id, sha256, sizeBytes, name, mime }) {
  const getDownloadOptions = useDownloadOptions();
  return useQuery(getDownloadOptions({ fileId: id, version: sha256, sizeBytes, name, mime }));
}

/** Download one `size` of an image, once per user. The data is `{file, uri}`. */
export function useDownloadedImage(fileId, size) {
  const getDownloadOptions = useDownloadOptions();
  return useQuery(getDownloadOptions({ fileId, size }));
}

/** Download the thumbnails of `fileIds` for offline use, one at a time so that other requests are not delayed. */
export function usePrefetchedThumbnails(fileIds) {
  const queryClient = useQueryClient();
  const { isOnline } = useNetwork();
  const getDownloadOptions = useDownloadOptions();

  const prefetchThumbnails = useEffectEvent(async (signal) => {
    for (const fileId of fileIds) {
      if (signal.aborted) return;
      await queryClient.prefetchQuery(getDownloadOptions({ fileId, size: 'thumbnail' }));
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    if (isOnline) prefetchThumbnails(controller.signal);
    return () => controller.abort();
  }, [isOnline, fileIds.length]);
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

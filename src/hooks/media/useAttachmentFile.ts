import { type AttachmentSummary } from '@rigwright/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useDependencies } from '../../context/DependenciesContext';

export interface AttachmentFile {
  /** `null` until the file is on the device. */
  file: LocalFile | null;
  uri: string | null;
  /** From 0 to 1. */
  progress: number;
  error: unknown;
  retry: () => void;
}

/**
 * Returns the device's copy of `attachment`, downloading it if necessary; `null` loads nothing. Unmounting
 * cancels the download, and a failed one resumes when the network returns.
 */
export function useAttachmentFile(attachment: AttachmentSummary | null): AttachmentFile {
  const { mediaStore, files } = useDependencies();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const progressKey = ['mediaProgress', attachment?.url];
  const { data: progress = 0 } = useQuery<number>({ queryKey: progressKey, queryFn: skipToken, gcTime: 0 });

  // The query is stale at once, so each mount checks that the file is still in the cache.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['mediaFile', attachment?.url],
    gcTime: 0,
    queryFn: attachment
      ? ({ signal }) =>
          mediaStore.get(attachment.url, {
            signal,
            isPinned: attachment.kind === 'manual',
            isCacheOnly: !isOnline,
            onProgress: (fraction) => void queryClient.setQueryData(progressKey, fraction),
          })
      : skipToken,
  });

  const retryAfterFailure = useEffectEvent(() => {
    if (error !== null) void refetch();
  });
  useEffect(() => {
    if (isOnline) retryAfterFailure();
  }, [isOnline]);

  const file =
    attachment && data && error === null
      ? { path: data.path, name: attachment.name, mime: attachment.mime, sizeBytes: attachment.sizeBytes }
      : null;
  return {
    file,
    uri: file && files.getUri(file),
    progress,
    error: isFetching ? null : error,
    retry: () => void refetch(),
  };
}

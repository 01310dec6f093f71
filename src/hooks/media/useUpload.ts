import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { type UploadMeta } from '../../adapters/device/MediaStore';
import { useDependencies } from '../../context/DependenciesContext';
import { useErrors } from '../../context/ErrorContext';

export interface UploadControls {
  /** `null` before the start, and after success or cancellation. */
  upload: { file: LocalFile; progress: number; error: unknown } | null;
  /** Takes over the temporary `file`. The upload continues if the component unmounts. */
  start: (file: LocalFile, meta: Omit<UploadMeta, 'attachmentId'>) => void;
  /** Resumes a failed upload. */
  retry: () => void;
  cancel: () => void;
}

interface UploadTask {
  file: LocalFile;
  meta: UploadMeta;
  controller: AbortController;
}

/** Uploads one file at a time. */
export function useUpload(): UploadControls {
  const { mediaStore, files } = useDependencies();
  const { showError } = useErrors();
  const [progress, setProgress] = useState(0);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const {
    mutate,
    reset,
    variables: task,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: ({ file, meta, controller }: UploadTask) =>
      mediaStore.put(file, meta, { signal: controller.signal, onProgress: setProgress }),
    onSuccess: (_attachment, { file }) => files.deleteFile(file),
    onError(uploadError, { file, controller }) {
      if (isMountedRef.current || controller.signal.aborted) return;
      files.deleteFile(file);
      showError(uploadError);
    },
  });

  function cancel(): void {
    if (task === undefined) return;
    task.controller.abort();
    files.deleteFile(task.file);
    reset();
  }

  return {
    upload: task === undefined || isSuccess ? null : { file: task.file, progress, error },
    start(file, meta) {
      cancel();
      setProgress(0);
      mutate({ file, meta: { ...meta, attachmentId: randomUUID() }, controller: new AbortController() });
    },
    retry: () => task && mutate(task),
    cancel,
  };
}

import { type JobChange } from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { useJobQueue } from '../../context/JobQueueContext';

type EditItem = (itemId: string, change: JobChange, photoFile?: LocalFile) => void;

/** Returns a function that queues a change to an item of `jobId`. */
export function useJobEditor(jobId: string): EditItem {
  const { store } = useJobQueue();
  return useCallback(
    (itemId, change, photoFile) => {
      const job = store.getJob(jobId);
      const item = job?.items.find(({ id }) => id === itemId);
      if (!job || !item) return;
      store.addEdit({
        jobId,
        edit: { ...change, editId: randomUUID(), itemId },
        photoFile: photoFile ?? null,
        subject: { jobTitle: job.title, itemLabel: item.label, unit: item.unit },
      });
    },
    [jobId, store],
  );
}

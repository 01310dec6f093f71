import { useMutation } from '@tanstack/react-query';

import { type Sharing } from '../../adapters/device/DeviceDependencies';
import { type LocalFile } from '../../adapters/device/deviceFiles';
import { useDependencies } from '../../context/DependenciesContext';
import { useErrors } from '../../context/ErrorContext';

interface FileAction {
  run: (file: LocalFile) => void;
  isPending: boolean;
}

/** Opens the system's share sheet or print dialog. A failure shows in a toast. */
export function useFileAction(actionName: keyof Sharing): FileAction {
  const { sharing } = useDependencies();
  const { showError } = useErrors();
  const { mutate, isPending } = useMutation({
    mutationFn: (file: LocalFile) => sharing[actionName](file),
    onError: (error) => showError(error),
  });
  return { run: mutate, isPending };
}

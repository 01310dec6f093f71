import { useMutation } from '@tanstack/react-query';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { useDependencies } from '../../context/DependenciesContext';
import { useErrors } from '../../context/ErrorContext';

/** Opens the system's share sheet. A failure shows in a toast. */
export function useShareFile(): { shareFile: (file: LocalFile) => void; isSharing: boolean } {
  const { sharing } = useDependencies();
  const { showError } = useErrors();
  const { mutate, isPending } = useMutation({
    mutationFn: (file: LocalFile) => sharing.shareFile(file),
    onError: (error) => showError(error),
  });
  return { shareFile: mutate, isSharing: isPending };
}

import { useMutation } from '@tanstack/react-query';

import { type LocalFile } from '../../adapters/device/deviceFiles';
import { useDependencies } from '../../context/DependenciesContext';
import { useErrors } from '../../context/ErrorContext';
import { pickPdf } from '../../services/media/pickPdf';

export interface PdfPickerControls {
  choosePdf: () => void;
  isPreparing: boolean;
}

/** Calls `onPicked` with a checked temporary file, which it must move or delete. A refusal shows in a toast. */
export function usePdfPicker(onPicked: (file: LocalFile) => Promise<void> | void): PdfPickerControls {
  const dependencies = useDependencies();
  const { showError } = useErrors();
  const { mutate, isPending } = useMutation({
    mutationFn: () => pickPdf(dependencies),
    onSuccess: (file) => (file === null ? undefined : onPicked(file)),
    onError: (error) => showError(error),
  });

  return { choosePdf: () => (isPending ? undefined : mutate()), isPreparing: isPending };
}

import { type IsoDate } from '@rigwright/domain';
import { type ComponentType } from 'react';

import { type DeviceFiles, type LocalFile } from './deviceFiles';
import { type MediaStore } from './MediaStore';

/** Both functions return temporary, upright JPEG files of limited size, and none if the user cancels. */
export interface PhotoPicker {
  /** Rejects with `camera-denied`. */
  takePhoto(): Promise<LocalFile[]>;
  choosePhotos(maxCount: number): Promise<LocalFile[]>;
}

export interface PdfPicker {
  /** Returns an unchecked temporary file, or `null` if the user cancels. */
  choosePdf(): Promise<LocalFile | null>;
}

/** Both functions resolve if the user cancels. */
export interface Sharing {
  shareFile(file: LocalFile): Promise<void>;
  printFile(file: LocalFile): Promise<void>;
}

export interface PdfViewerProps {
  uri: string;
  /** Starts at 1. */
  initialPageNumber: number;
  /** Also called once the document has loaded. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

/** A modal. Keep it mounted and toggle `visible`. */
export interface DatePickerProps {
  visible: boolean;
  title: string;
  initialDate: IsoDate;
  maxDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
  /** Called after a selection too. */
  onClose: () => void;
}

/** The adapters for files, pickers and viewers. */
export interface DeviceDependencies {
  mediaStore: MediaStore;
  files: DeviceFiles;
  photoPicker: PhotoPicker;
  pdfPicker: PdfPicker;
  sharing: Sharing;
  openSettings: () => Promise<void>;
  PdfViewer: ComponentType<PdfViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

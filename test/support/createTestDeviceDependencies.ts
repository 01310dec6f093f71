import { createElement, useEffect } from 'react';
import { TextInput, View } from 'react-native';

import { readBrakePadPhoto } from '../../dev/media/samplePhotos';
import { createDeviceFiles } from '../../src/adapters/device/deviceFiles';
import { createEndpointMediaStore } from '../../src/adapters/device/endpointMediaStore';
import { createTestFileSystem, readLocalFile, writeLocalFile } from './media/localFiles';

const fileSystemsByStorage = new WeakMap();

/** Exposes its props on the element with the test id `pdf-viewer`. */
function StubPdfViewer(props) {
  const { initialPageNumber, onPageChange } = props;
  useEffect(() => onPageChange(initialPageNumber, initialPageNumber), [initialPageNumber, onPageChange]);
  return createElement(View, { testID: 'pdf-viewer', ...props });
}

/** A test selects a date with `fireEvent.changeText(screen.getByTestId('date-picker'), '2027-03-01')`. */
function StubDatePicker({ visible, initialDate, onSelect, onClose }) {
  function selectDate(date) {
    onSelect(date);
    onClose();
  }
  return visible
    ? createElement(TextInput, { testID: 'date-picker', value: initialDate, onChangeText: selectDate })
    : null;
}

/**
 * Returns the real media store on an in-memory file system that lasts as long as `storage`, with mock
 * pickers. The photo pickers return a sample photo; `stubPickedPdf` sets what the PDF picker returns next.
 */
export function createTestDeviceDependencies(firebase, storage) {
  if (!fileSystemsByStorage.has(storage)) fileSystemsByStorage.set(storage, createTestFileSystem());
  const fileSystem = fileSystemsByStorage.get(storage);
  const pickPhoto = async () => [
    writeLocalFile(fileSystem, readBrakePadPhoto(), { name: 'Photo.jpg', mime: 'image/jpeg' }),
  ];
  const pdfPicker = { choosePdf: jest.fn(async () => null) };

  return {
    mediaStore: createEndpointMediaStore(firebase, fileSystem),
    files: createDeviceFiles(fileSystem),
    photoPicker: { takePhoto: jest.fn(pickPhoto), choosePhotos: jest.fn(pickPhoto) },
    pdfPicker,
    sharing: { shareFile: jest.fn(async () => {}), printFile: jest.fn(async () => {}) },
    openSettings: jest.fn(async () => {}),
    PdfViewer: StubPdfViewer,
    DatePicker: StubDatePicker,

    fileSystem,
    stubPickedPdf: (bytes, name = 'Scan.pdf') =>
      pdfPicker.choosePdf.mockResolvedValueOnce(writeLocalFile(fileSystem, bytes, { name })),
    readFile: (file) => readLocalFile(fileSystem, file),
  };
}

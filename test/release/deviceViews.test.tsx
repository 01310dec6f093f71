import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';

import { NativeDatePicker } from '../../src/adapters/device/NativeDatePicker';
import { NativePdfViewer } from '../../src/adapters/device/NativePdfViewer';
import { DateField } from '../../src/components/shell/DateField';
import { DependenciesContext } from '../../src/context/DependenciesContext';
import { createI18n } from '../../src/locales/createI18n';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const i18n = createI18n('en');
const dependencies = { DatePicker: NativeDatePicker, deviceLocale: { timeZone: 'Europe/Copenhagen' } };
const LATE_EVENING = new Date(2027, 2, 15, 23, 30);

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    </I18nextProvider>
  );
}

function openDateField(props = {}) {
  const onChange = jest.fn();
  render(<DateField label="Next due" value="2027-03-01" onChange={onChange} {...props} />, {
    wrapper: Providers,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Next due' }));
  return onChange;
}

afterEach(() => {
  jest.restoreAllMocks();
  DateTimePickerAndroid.open.mockClear();
});

describe('the date field on iOS', () => {
  it('returns the local calendar date on Done', () => {
    const onChange = openDateField();

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, LATE_EVENING);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange.mock.calls).toEqual([['2027-03-15']]);
  });

  it('starts at maxDate when its value is later', () => {
    openDateField({ maxDate: '2027-02-10' });

    expect(screen.UNSAFE_getByType(DateTimePicker).props.value).toEqual(new Date(2027, 1, 10));
  });
});

describe('the date field on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('returns the local calendar date from the dialog', () => {
    const onChange = openDateField();

    act(() => DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, LATE_EVENING));

    expect(onChange.mock.calls).toEqual([['2027-03-15']]);
  });

  it('does not open the dialog again when the form renders', () => {
    openDateField();

    screen.rerender(<DateField label="Next due" value="2027-03-01" onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

it('opens a PDF at the initial page and reports its page count', () => {
  const onPageChange = jest.fn();
  render(<NativePdfViewer uri="file:///manual" initialPageNumber={214} onPageChange={onPageChange} />);
  const viewer = screen.UNSAFE_getByType(Pdf);

  fireEvent(viewer, 'loadComplete', 500);

  expect(viewer.props).toMatchObject({ source: { uri: 'file:///manual' }, page: 214 });
  expect(onPageChange).toHaveBeenCalledWith(214, 500);
});

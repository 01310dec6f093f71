import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Dimensions, Modal, Platform, ScrollView, TextInput } from 'react-native';

import { ToastProvider, useToast } from '../../context/ToastContext';
import { createI18n } from '../../locales/createI18n';
import { durations } from '../../theme';
import { Button, SelectableText, Sheet, TextField } from '.';

const i18n = createI18n('en');
const wrapper = ({ children }) => (
  <I18nextProvider i18n={i18n}>
    <ToastProvider>{children}</ToastProvider>
  </I18nextProvider>
);

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('replaces the iOS input of a SelectableText when its text changes', () => {
  render(<SelectableText>Worn</SelectableText>);
  const firstInput = screen.UNSAFE_getByType(TextInput).instance;

  screen.rerender(<SelectableText>Worn brake pads</SelectableText>);

  expect(screen.UNSAFE_getByType(TextInput).instance === firstInput).toBe(false);
});

it('focuses an autoFocus field on Android after the transition', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<TextField autoFocus label="Odometer" />, { wrapper });
  const { focus } = screen.UNSAFE_getByType(TextInput).instance;
  expect(screen.getByLabelText('Odometer')).toHaveProp('autoFocus', false);

  act(() => jest.advanceTimersByTime(durations.transition));

  expect(focus).toHaveBeenCalledTimes(1);
});

describe('a toast and a sheet', () => {
  function UploadScreen({ isSheetVisible }) {
    const { showToast } = useToast();
    return (
      <>
        <Button label="Upload" onPress={() => showToast('Upload failed')} />
        <Sheet visible={isSheetVisible} title="Attach" onClose={jest.fn()} />
      </>
    );
  }

  const queryToastInSheet = () => within(screen.UNSAFE_getByType(Modal)).queryByText('Upload failed');

  it('shows a new toast above the open sheet', () => {
    render(<UploadScreen isSheetVisible />, { wrapper });

    fireEvent.press(screen.getByRole('button', { name: 'Upload' }));

    expect(queryToastInSheet()).toBeOnTheScreen();
  });

  it('does not cover a new sheet with an earlier toast', () => {
    render(<UploadScreen isSheetVisible={false} />, { wrapper });
    fireEvent.press(screen.getByRole('button', { name: 'Upload' }));

    screen.rerender(<UploadScreen isSheetVisible />);

    expect(queryToastInSheet()).toBeNull();
  });
});

it.each([
  { height: 844, fontScale: 1, expectedCount: 0 },
  { height: 390, fontScale: 1, expectedCount: 1 },
  { height: 844, fontScale: 2, expectedCount: 1 },
])(
  'has $expectedCount sheet titles in the scroll view at height $height and fontScale $fontScale',
  ({ height, fontScale, expectedCount }) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height, scale: 3, fontScale });

    render(<Sheet visible title="Finish job" onClose={jest.fn()} />, { wrapper });

    expect(within(screen.UNSAFE_getByType(ScrollView)).queryAllByText('Finish job')).toHaveLength(
      expectedCount,
    );
  },
);

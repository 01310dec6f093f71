import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ToastProvider, useToast } from '../../context/ToastContext';
import { createI18n } from '../../locales/createI18n';
import { durations } from '../../theme';
import { Banner, Button, ProgressBar, SeverityChip } from '.';

const i18n = createI18n('en');
const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

describe('Banner', () => {
  it('announces the danger tone', () => {
    render(<Banner tone="danger" title="No connection." text="Try again when online." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'No connection. Try again when online.',
    );
  });

  it('does not announce another tone', () => {
    render(<Banner tone="primary" text="Pro has expired." />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe('ToastProvider', () => {
  function InviteButton() {
    const { showToast } = useToast();
    return <Button label="Invite" onPress={() => showToast('Invite sent')} />;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    render(<InviteButton />, { wrapper: ToastProvider });
    fireEvent.press(screen.getByRole('button', { name: 'Invite' }));
  });

  afterEach(() => jest.useRealTimers());

  it('announces a toast', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Invite sent');
  });

  it('removes a toast after its duration', () => {
    expect(screen.getByText('Invite sent')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(durations.toast));

    expect(screen.queryByText('Invite sent')).toBeNull();
  });
});

it('labels a null severity as not assessed', () => {
  render(<SeverityChip severity={null} />, { wrapper });

  expect(screen.getByText('Not assessed')).toBeOnTheScreen();
});

it.each([
  [-0.5, 0],
  [0.356, 36],
  [1.2, 100],
  [NaN, 0],
])('reports a progress of %p as %p percent', (progress, expectedPercentage) => {
  render(<ProgressBar progress={progress} accessibilityLabel="Upload" />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercentage });
});

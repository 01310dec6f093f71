import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Modal } from 'react-native';

import { createI18n } from '../../locales/createI18n';
import { ActionSheet, ConfirmSheet, SearchField, SelectField, Sheet, TextField } from '.';

const i18n = createI18n('en');
const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;

describe('Sheet', () => {
  it('calls onClose for Android Back', () => {
    const onClose = jest.fn();
    render(<Sheet visible title="Finish job" onClose={onClose} />, { wrapper });

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls the onDismissed of the render that closed it', () => {
    const onDismissed = jest.fn();
    render(<Sheet visible title="Finish job" onClose={jest.fn()} onDismissed={jest.fn()} />, { wrapper });

    screen.rerender(
      <Sheet visible={false} title="Finish job" onClose={jest.fn()} onDismissed={onDismissed} />,
    );

    expect(onDismissed).toHaveBeenCalledTimes(1);
  });
});

describe('closing a Sheet with typed text', () => {
  function NoteSheet({ Input = TextField, ...sheetProps }) {
    const [text, setText] = useState('');
    return (
      <Sheet visible title="Outcome" {...sheetProps}>
        <Input label="Note" placeholder="Note" value={text} onChangeText={setText} />
      </Sheet>
    );
  }

  function typeAndClose(texts, props) {
    const onClose = jest.fn();
    render(<NoteSheet onClose={onClose} {...props} />, { wrapper });
    for (const text of texts) fireEvent.changeText(screen.getByLabelText('Note'), text);
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    return onClose;
  }

  it('closes on Discard', () => {
    const onClose = typeAndClose(['New sensor']);
    expect(onClose).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps the text on Keep editing, and asks again on Android Back', () => {
    const onClose = typeAndClose(['New sensor']);

    fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('New sensor');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it.each([
    ['text that was deleted again', ['New', ''], {}],
    ['a search', ['Volvo'], { Input: SearchField }],
    ['a sheet that keeps its input', ['120000'], { keepsInput: true }],
  ])('does not ask for %s', (_description, texts, props) => {
    expect(typeAndClose(texts, props)).toHaveBeenCalledTimes(1);
  });
});

describe('ActionSheet', () => {
  function buildSheet(visible, onPress) {
    return (
      <ActionSheet
        visible={visible}
        title="Attach"
        onClose={jest.fn()}
        actions={[{ label: 'Take a photo', icon: 'camera', onPress }]}
      />
    );
  }

  it('runs the selected action only after dismissal', () => {
    const onPress = jest.fn();
    render(buildSheet(true, onPress), { wrapper });

    fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));
    expect(onPress).not.toHaveBeenCalled();
    screen.rerender(buildSheet(false, onPress));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('does not repeat the action when it is next closed without a selection', () => {
    const onPress = jest.fn();
    render(buildSheet(true, onPress), { wrapper });
    fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));
    screen.rerender(buildSheet(false, onPress));

    screen.rerender(buildSheet(true, onPress));
    screen.rerender(buildSheet(false, onPress));

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('ConfirmSheet', () => {
  it('ignores a confirmation while isLoading', () => {
    const onConfirm = jest.fn();
    render(
      <ConfirmSheet
        visible
        isLoading
        title="Delete chat?"
        message="Its messages are deleted."
        confirmLabel="Delete"
        onConfirm={onConfirm}
        onClose={jest.fn()}
      />,
      { wrapper },
    );

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('SelectField', () => {
  function VehicleField({ optionCount }) {
    const [value, setValue] = useState(null);
    const options = Array.from({ length: optionCount }, (_, index) => ({
      value: `vehicle-${index}`,
      label: `Truck ${index}`,
      description: `AB 12 34${index}`,
    }));
    return <SelectField label="Vehicle" options={options} value={value} onChange={setValue} />;
  }

  it('closes and shows the selected option', () => {
    render(<VehicleField optionCount={3} />, { wrapper });
    fireEvent.press(screen.getByRole('button', { name: 'Vehicle' }));

    fireEvent.press(screen.getByRole('radio', { name: /Truck 1/ }));

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.getByRole('button', { name: 'Vehicle' })).toHaveAccessibilityValue({ text: 'Truck 1' });
  });

  it('filters a long list regardless of case and spaces', () => {
    render(<VehicleField optionCount={10} />, { wrapper });
    fireEvent.press(screen.getByRole('button', { name: 'Vehicle' }));

    fireEvent.changeText(screen.getByLabelText('Search'), 'ab12347');

    expect(screen.getByRole('radio')).toHaveTextContent(/Truck 7/);
  });
});

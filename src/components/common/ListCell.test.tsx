import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 80 } } };

function renderCell(onLayout) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

it('passes a delayed layout event to the handler of the current index', () => {
  const [previousHandler, currentHandler] = [jest.fn(), jest.fn()];
  const dispatchLayout = renderCell(previousHandler);
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  dispatchLayout(LAYOUT_EVENT);

  expect(previousHandler).not.toHaveBeenCalled();
  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

it('drops a layout event that arrives after the cell is unmounted', () => {
  const onLayout = jest.fn();
  const dispatchLayout = renderCell(onLayout);
  screen.unmount();

  dispatchLayout(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});

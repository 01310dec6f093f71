import { act, renderHook } from '@testing-library/react-native';

import { useThreadScroll } from './useThreadScroll';

const ANSWER_OFFSET = 300;
const VIEWPORT_HEIGHT = 500;
const CONTENT_HEIGHT = 1200;

/** Streams an answer that is taller than the viewport, after the user has scrolled to each of `offsets`. */
function growAnswerAfter(offsets) {
  const scrollView = { scrollTo: jest.fn(), scrollToEnd: jest.fn() };
  const { result } = renderHook(() => useThreadScroll(false, 1));
  result.current.listRef.current = {
    getLayout: () => ({ y: ANSWER_OFFSET }),
    getFirstItemOffset: () => 0,
    getNativeScrollRef: () => scrollView,
  };
  const sizes = { contentSize: { height: CONTENT_HEIGHT }, layoutMeasurement: { height: VIEWPORT_HEIGHT } };
  for (const y of offsets)
    act(() => result.current.onScroll({ nativeEvent: { ...sizes, contentOffset: { y } } }));

  result.current.followEnd();
  return scrollView;
}

it('follows an answer no further than its top', () => {
  const { scrollTo, scrollToEnd } = growAnswerAfter([ANSWER_OFFSET]);

  expect(scrollTo).toHaveBeenCalledWith({ y: ANSWER_OFFSET, animated: false });
  expect(scrollToEnd).not.toHaveBeenCalled();
});

it('follows the end once the user has scrolled there', () => {
  expect(growAnswerAfter([CONTENT_HEIGHT - VIEWPORT_HEIGHT]).scrollToEnd).toHaveBeenCalled();
});

it.each([
  ['up', 100],
  ['into the answer', 450],
])('stays where the user has scrolled %s', (_direction, offset) => {
  const { scrollTo, scrollToEnd } = growAnswerAfter([ANSWER_OFFSET, offset]);

  expect(scrollTo).not.toHaveBeenCalled();
  expect(scrollToEnd).not.toHaveBeenCalled();
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { DevicePager } from './DevicePager';

const LAST_PAGE_INDEX = 1000;
const onPageChange = jest.fn();
const setPage = jest.fn();

function createPager(pageIndex: number, lastPageIndex = LAST_PAGE_INDEX) {
  return (
    <DevicePager
      pageIndex={pageIndex}
      lastPageIndex={lastPageIndex}
      onPageChange={onPageChange}
      renderPage={(index) => <View testID={`page-${index}`} />}
    />
  );
}

function emitPageSelected(position: number) {
  fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position } });
}

function emitScrollState(pageScrollState: string) {
  fireEvent(screen.getByTestId('pager'), 'pageScrollStateChanged', { nativeEvent: { pageScrollState } });
}

function listPageIds() {
  return screen.getAllByTestId(/^page-/).map((page) => page.props.testID as string);
}

// The last page is at position 52.
beforeEach(() => {
  onPageChange.mockClear();
  setPage.mockClear();
  render(createPager(LAST_PAGE_INDEX));
  (screen.UNSAFE_getByType(PagerView).instance as PagerView).setPageWithoutAnimation = setPage;
});

test('renders only the visible page and its neighbours', () => {
  screen.rerender(createPager(990));
  expect(listPageIds()).toEqual(['page-989', 'page-990', 'page-991']);
});

test('reports a swipe and sends no command for it', () => {
  emitPageSelected(51);
  screen.rerender(createPager(999));
  expect(onPageChange.mock.calls).toEqual([[999]]);
  expect(setPage).not.toHaveBeenCalled();
});

test('does not report the delayed events of 20 commands', () => {
  for (let step = 1; step <= 20; step++) screen.rerender(createPager(LAST_PAGE_INDEX - step));
  for (let step = 1; step <= 20; step++) emitPageSelected(52 - step);
  expect(setPage).toHaveBeenLastCalledWith(32);
  expect(onPageChange).not.toHaveBeenCalled();
});

test('reports a swipe after commands that emitted no event', () => {
  screen.rerender(createPager(999));
  screen.rerender(createPager(1000));
  emitScrollState('dragging');
  emitPageSelected(51);
  expect(onPageChange.mock.calls).toEqual([[999]]);
});

test('maps positions to the new window after a jump of ten years', () => {
  screen.rerender(createPager(480));
  emitPageSelected(53);
  expect(screen.getByTestId('pager')).toHaveProp('initialPage', 52);
  expect(onPageChange.mock.calls).toEqual([[481]]);
});

test('moves the window only after a swipe to its first slot has settled', () => {
  emitScrollState('settling');
  emitPageSelected(0);
  screen.rerender(createPager(948));
  expect(listPageIds()).toEqual(['page-948', 'page-949']);
  emitScrollState('idle');
  expect(listPageIds()).toEqual(['page-947', 'page-948', 'page-949']);
});

test('opens on the new last page when one is added', () => {
  screen.rerender(createPager(1001, 1001));
  expect(screen.getByTestId('pager')).toHaveProp('initialPage', 53);
  expect(listPageIds()).toEqual(['page-1000', 'page-1001']);
});

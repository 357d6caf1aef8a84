import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../tests/support/render';
import { AppText, Button, PagedList, QueryState } from '..';
import PagedListCell from '../PagedListCell';

const renderQueryState = (query) =>
  renderWithProviders(<QueryState query={query}>{(text) => <AppText>{text}</AppText>}</QueryState>);

describe('Button', () => {
  test('ignores presses until the promise of onPress settles', async () => {
    let finishSaving;
    const save = jest.fn(() => new Promise((resolve) => (finishSaving = resolve)));
    await renderWithProviders(<Button title="Save" onPress={save} />);
    const button = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(button);
    fireEvent.press(button);
    expect(save).toHaveBeenCalledTimes(1);

    await act(async () => finishSaving());
    fireEvent.press(button);
    expect(save).toHaveBeenCalledTimes(2);
  });
});

describe('QueryState', () => {
  test('keeps cached data after a server error', async () => {
    await renderQueryState({ data: 'Cached', isError: true, error: { status: 500 } });

    expect(screen.getByText('Cached')).toBeOnTheScreen();
  });

  test('hides cached data after a refusal', async () => {
    await renderQueryState({ data: 'Cached', isError: true, error: { status: 403 } });

    expect(screen.queryByText('Cached')).toBeNull();
    expect(screen.getByText('No access')).toBeOnTheScreen();
  });

  test('refetches on Retry', async () => {
    const refetch = jest.fn();
    await renderQueryState({ isError: true, error: { status: 500 }, refetch });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('explains a query that is paused offline', async () => {
    await renderQueryState({ isPaused: true });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  test('keeps its rows when the next page fails, and retries that page', async () => {
    const query = {
      data: { pages: [{ items: [{ id: 'First row' }] }] },
      isError: true,
      isFetchNextPageError: true,
      fetchNextPage: jest.fn(),
    };
    await renderWithProviders(
      <PagedList query={query} renderItem={({ item }) => <AppText>{item.id}</AppText>} />,
    );

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(screen.getByText('First row')).toBeOnTheScreen();
    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });
});

test('a list cell drops a layout event that arrives after its row was removed', () => {
  const onLayout = jest.fn();
  render(<PagedListCell testID="cell" index={3} onLayout={onLayout} />);
  const sendLayoutEvent = screen.getByTestId('cell').props.onLayout;
  sendLayoutEvent('while mounted');

  screen.unmount();
  sendLayoutEvent('after removal');

  expect(onLayout.mock.calls).toEqual([['while mounted']]);
});

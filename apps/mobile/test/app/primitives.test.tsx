import {
  CompactTextProvider,
  confirmAction,
  FormScreen,
  PagedList,
  QueryState,
  showToast,
  Text,
  TextField,
  ToastHost,
} from '@foyer/mobile-ui';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createDayFormatter } from '../../src/day-formatter';

function renderWithInsets(element) {
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      {element}
    </SafeAreaInsetsContext>,
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => {
  jest.useFakeTimers();
  setFontScale(1);
});

describe('Text', () => {
  it('keeps a time of day on one line', () => {
    render(<Text>Today at 3:00 PM</Text>);

    expect(screen.toJSON().children).toEqual(['Today at 3:00\u00a0PM']);
  });

  it('leaves a font scale below its cap to the system', () => {
    setFontScale(1.3);

    render(<Text variant="title">Keys</Text>);

    expect(screen.getByText('Keys')).toHaveProp('allowFontScaling', true);
    expect(screen.getByText('Keys')).toHaveStyle({ fontSize: 30, lineHeight: 38 });
  });

  it('caps the line height together with the font size', () => {
    setFontScale(2);

    render(<Text maxFontSizeMultiplier={1.5}>Keys</Text>);

    expect(screen.getByText('Keys')).toHaveProp('allowFontScaling', false);
    expect(screen.getByText('Keys')).toHaveStyle({ fontSize: 24, lineHeight: 34.5 });
  });

  it('caps the font scale at 1.4 inside CompactTextProvider', () => {
    setFontScale(2);

    render(<Text variant="heading">Keys</Text>, { wrapper: CompactTextProvider });

    expect(screen.getByText('Keys')).toHaveStyle({ fontSize: 28 });
  });
});

describe('QueryState', () => {
  function renderQueryState(overrides) {
    const query = { data: undefined, error: null, refetch: jest.fn(), ...overrides };
    render(
      <QueryState query={query} empty={{ icon: 'key-outline', title: 'No doors yet' }}>
        {(doorNames) => <Text>{doorNames.join(', ')}</Text>}
      </QueryState>,
    );
    return query;
  }

  it('shows a skeleton until the first response', () => {
    renderQueryState({});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the empty state for an empty array', () => {
    renderQueryState({ data: [] });

    expect(screen.getByText('No doors yet')).toBeOnTheScreen();
  });

  it('shows the reason of an API error', () => {
    renderQueryState({ error: { reason: 'Only managers can see this.' } });

    expect(screen.getByText('Only managers can see this.')).toBeOnTheScreen();
  });

  it('shows a generic message for an error without a reason', () => {
    renderQueryState({ error: new TypeError('response.items is undefined') });

    expect(screen.getByText('Check your connection and try again.')).toBeOnTheScreen();
  });

  it('refetches when Retry is pressed', () => {
    const query = renderQueryState({ error: new Error('Request timed out') });

    pressButton('Retry');

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached data after a failed refetch', () => {
    renderQueryState({ data: ['Lobby', 'Garage'], error: new Error('Request timed out') });

    expect(screen.getByText('Lobby, Garage')).toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  function renderList(overrides, listProps = {}) {
    const query = {
      data: [{ id: '1' }, { id: '2' }, { id: '3' }],
      error: null,
      hasNextPage: true,
      fetchNextPage: jest.fn(),
      refetch: jest.fn(),
      ...overrides,
    };
    renderWithInsets(
      <PagedList
        query={query}
        tabHeader={{ title: 'Keys' }}
        empty={{ icon: 'key-outline', title: 'No keys yet' }}
        renderItem={({ id }) => <Text>Guest {id}</Text>}
        {...listProps}
      />,
    );
    return query;
  }

  function getRefreshControlProps() {
    return screen.getByTestId('paged-list').props.refreshControl.props;
  }

  it('lists the items of every page', () => {
    renderList({});

    expect(screen.getAllByText(/^Guest/)).toHaveLength(3);
  });

  it('groups items under their day in the given time zone', () => {
    jest.setSystemTime(new Date('2027-03-05T03:00:00Z'));
    const formatDay = createDayFormatter('Asia/Tokyo');
    const data = [
      { id: '1', at: '2027-03-05T01:00:00Z' },
      { id: '2', at: '2027-03-04T15:00:00Z' },
      { id: '3', at: '2027-03-04T14:59:59Z' },
    ];

    renderList({ data }, { getSectionTitle: ({ at }) => formatDay(at) });

    const lines = screen.getAllByText(/^(Today|Yesterday|Guest)/);
    expect(lines.map((line) => line.children.join(''))).toEqual([
      'Today',
      'Guest 1',
      'Guest 2',
      'Yesterday',
      'Guest 3',
    ]);
  });

  it('shows the empty state when the first page has no items', () => {
    renderList({ data: [], hasNextPage: false });

    expect(screen.getByText('No keys yet')).toBeOnTheScreen();
  });

  it('keeps the header when the first page fails', () => {
    renderList({ data: undefined, error: new Error('Request timed out'), hasNextPage: false });

    expect(screen.getByText('Keys')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('fetches the next page at the end of the list', () => {
    const query = renderList({});
    query.fetchNextPage.mockClear();

    fireEvent(screen.getByTestId('paged-list'), 'endReached');

    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['after the last page', { hasNextPage: false }],
    ['during another fetch', { isFetching: true }],
    ['after a failed page', { isFetchNextPageError: true }],
  ])('does not fetch at the end of the list %s', (_condition, overrides) => {
    const query = renderList(overrides);

    fireEvent(screen.getByTestId('paged-list'), 'endReached');

    expect(query.fetchNextPage).not.toHaveBeenCalled();
  });

  it('fetches a failed page again when Retry is pressed', () => {
    const query = renderList({ isFetchNextPageError: true });

    pressButton('Retry');

    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });

  it('refetches on pull to refresh', async () => {
    const query = renderList({});

    await act(() => getRefreshControlProps().onRefresh());

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  it('spins while the pulled refresh is pending', () => {
    renderList({ refetch: () => new Promise(() => {}) });

    act(() => void getRefreshControlProps().onRefresh());

    expect(getRefreshControlProps().refreshing).toBe(true);
  });
});

describe('confirmAction', () => {
  const showAlert = jest.mocked(Alert.alert);

  it.each([
    [true, 'Revoke'],
    [false, 'Cancel'],
  ])('resolves to %s when %s is pressed', async (expected, label) => {
    const confirmation = confirmAction({ title: 'Revoke this key?', confirmLabel: 'Revoke' });
    const [, , buttons] = showAlert.mock.lastCall;

    buttons.find((button) => button.text === label).onPress();

    expect(await confirmation).toBe(expected);
  });

  it('resolves to false when the alert is dismissed', async () => {
    const confirmation = confirmAction({ title: 'Revoke this key?', confirmLabel: 'Revoke' });
    const [, , , options] = showAlert.mock.lastCall;

    options.onDismiss();

    expect(await confirmation).toBe(false);
  });
});

describe('FormScreen', () => {
  it.each([
    [1, false],
    [0, true],
  ])('submits %i times on a press when isSubmitting is %s', (expectedCount, isSubmitting) => {
    const onSubmit = jest.fn();
    renderWithInsets(
      <FormScreen submitLabel="Save" onSubmit={onSubmit} isSubmitting={isSubmitting}>
        <TextField label="Name" />
      </FormScreen>,
    );

    pressButton('Save');

    expect(onSubmit).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('showToast', () => {
  it('shows the message in ToastHost', () => {
    renderWithInsets(<ToastHost />);

    act(() => showToast('success', 'Link copied'));

    expect(screen.getByText('Link copied')).toBeOnTheScreen();
  });
});

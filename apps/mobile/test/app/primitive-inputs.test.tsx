import { DateTimeField, MultiChipGroup } from '@foyer/mobile-ui';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { selectDateTime } from '../support/date-time-picker';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
});

describe('DateTimeField', () => {
  function renderField(props = {}) {
    const onChange = jest.fn();
    render(
      <DateTimeField
        label="Starts"
        value={new Date('2027-03-05T18:30:00Z')}
        timeZone="Asia/Tokyo"
        onChange={onChange}
        {...props}
      />,
    );
    return onChange;
  }

  it('shows the date and time in timeZone', () => {
    renderField();

    expect(screen.getByText('Sat, Mar 6 at 3:30 AM')).toBeOnTheScreen();
  });

  it('shows no date in time mode', () => {
    renderField({ mode: 'time' });

    expect(screen.getByText('3:30 AM')).toBeOnTheScreen();
  });

  it('reports the selected instant', () => {
    const onChange = renderField();

    selectDateTime('Starts', '2027-03-08T10:00');

    expect(onChange.mock.calls).toEqual([[new Date('2027-03-08T01:00:00Z')]]);
  });

  it('shows 16:00 UTC as 9:00 AM in Vancouver in January 2027', () => {
    renderField({ timeZone: 'America/Vancouver', value: new Date('2027-01-12T16:00:00Z') });

    expect(screen.getByText('Tue, Jan 12 at 9:00 AM')).toBeOnTheScreen();
  });

  it('reports 9:00 AM in Vancouver in January 2027 as 16:00 UTC', () => {
    const onChange = renderField({ timeZone: 'America/Vancouver' });

    selectDateTime('Starts', '2027-01-12T09:00');

    expect(onChange.mock.calls).toEqual([[new Date('2027-01-12T16:00:00Z')]]);
  });

  if (Platform.OS === 'ios') {
    it('passes wall-clock values in UTC to the inline picker', () => {
      renderField({ minimumDate: new Date('2027-03-05T00:00:00Z') });

      pressButton('Starts');

      expect(screen.getByTestId('date-time-picker').props).toMatchObject({
        timeZoneName: 'UTC',
        date: Date.parse('2027-03-06T03:30:00Z'),
        minimumDate: Date.parse('2027-03-05T09:00:00Z'),
      });
    });
  }

  if (Platform.OS === 'android') {
    const openDialog = jest.mocked(DateTimePickerAndroid.open);

    function confirmDialog(localTime) {
      openDialog.mock.lastCall[0].onValueChange({}, new Date(`${localTime}Z`));
    }

    it('follows the date dialog with a time dialog for the selected date', () => {
      renderField();

      pressButton('Starts');
      confirmDialog('2027-03-08T03:30');

      expect(openDialog.mock.calls).toMatchObject([
        [{ mode: 'date', timeZoneName: 'UTC', value: new Date('2027-03-06T03:30:00Z') }],
        [{ mode: 'time', timeZoneName: 'UTC', value: new Date('2027-03-08T03:30:00Z') }],
      ]);
    });

    it('opens no date dialog in time mode', () => {
      renderField({ mode: 'time' });

      pressButton('Starts');

      expect(openDialog.mock.calls).toMatchObject([[{ mode: 'time' }]]);
    });
  }
});

describe('MultiChipGroup', () => {
  it.each([
    ['adds an unselected value', 'Garage', ['lobby', 'garage']],
    ['removes a selected value', 'Lobby', []],
  ])('%s on a press', (_behavior, name, expectedValues) => {
    const onChange = jest.fn();
    const options = [
      { value: 'lobby', label: 'Lobby' },
      { value: 'garage', label: 'Garage' },
    ];
    render(<MultiChipGroup options={options} values={['lobby']} onChange={onChange} />);

    fireEvent.press(screen.getByRole('checkbox', { name }));

    expect(onChange).toHaveBeenCalledWith(expectedValues);
  });
});

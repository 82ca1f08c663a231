import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createAndroidTimePicker, createIosTimePicker } from '../../src/services/device/timePicker';

const HOUR_MS = 3_600_000;

function renderPicker(TimePicker, value) {
  const onChange = jest.fn();
  render(
    <TimePicker
      value={value}
      onChange={onChange}
      accessibilityLabel="Reminder time"
      colorScheme="dark"
      accentColor="purple"
      fontFamily="PretendardStd-Bold"
    />,
  );
  return onChange;
}

/** The time that a native picker shows for `date`. Without `timeZone` it uses the system's. */
function getDisplayedTime(date, timeZone = 'Asia/Tokyo') {
  return new Date(date).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}

describe('on iOS', () => {
  const TimePicker = createIosTimePicker(DateTimePicker);

  test('it is a compact time picker in the colour scheme of the app', () => {
    renderPicker(TimePicker, '20:00');

    expect(screen.getByLabelText('Reminder time').props).toMatchObject({
      mode: 'time',
      displayIOS: 'compact',
      themeVariant: 'dark',
    });
  });

  test('it shows the value even if the system time zone has changed since launch', () => {
    renderPicker(TimePicker, '20:00');
    const { date, timeZoneName } = screen.getByLabelText('Reminder time').props;

    expect(getDisplayedTime(date, timeZoneName)).toBe('20:00');
  });

  test('a selected time is reported as HH:mm', () => {
    const onChange = renderPicker(TimePicker, '00:05');
    const picker = screen.getByLabelText('Reminder time');
    fireEvent(picker, 'change', { nativeEvent: { timestamp: picker.props.date + 7 * HOUR_MS } });

    expect(onChange.mock.calls).toEqual([['07:05']]);
  });
});

describe('on Android', () => {
  function renderButton(value) {
    const open = jest.fn();
    const onChange = renderPicker(createAndroidTimePicker({ open }), value);
    return { open, onChange, button: screen.getByRole('button') };
  }

  test('the spoken label includes the time', () => {
    const { button } = renderButton('09:30');

    expect(button).toHaveAccessibleName(/^Reminder time, 0?9.30/);
  });

  test('the button is at least 44 dp in each direction', () => {
    expect(renderButton('20:00').button).toHaveStyle({ minWidth: 44, minHeight: 44 });
  });

  test('a press opens the time dialog at the value', () => {
    const { button, open } = renderButton('20:00');
    fireEvent.press(button);
    const [{ mode, value, timeZoneName }] = open.mock.lastCall;

    expect([mode, getDisplayedTime(value, timeZoneName)]).toEqual(['time', '20:00']);
  });

  test('a confirmed time is reported as HH:mm', () => {
    const { button, open, onChange } = renderButton('20:45');
    fireEvent.press(button);
    const [{ value, onValueChange }] = open.mock.lastCall;
    onValueChange({}, new Date(value.getTime() + 3 * HOUR_MS));

    expect(onChange.mock.calls).toEqual([['23:45']]);
  });
});

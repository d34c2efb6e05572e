import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from '@/platform/DateTimePicker';

import { testOn } from './testOn';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date(2030, 2, 6, 18, 0);

function renderPicker(locale = 'en-GB') {
  const onChange = jest.fn();
  render(
    <DateTimePicker
      value={new Date(2030, 2, 4, 9, 30)}
      onChange={onChange}
      accessibilityLabel="Expiry"
      locale={locale}
      colorScheme="dark"
      colors={{ accent: '#FF5CA0', control: '#2E1930', foreground: '#FDF2F8' }}
    />,
  );
  return onChange;
}

testOn('ios', "shows one control for both, in the app's theme and language", () => {
  renderPicker('zh-Hans');

  expect(screen.getByLabelText('Expiry').props).toMatchObject({
    mode: 'datetime',
    locale: 'zh-Hans',
    themeVariant: 'dark',
    accentColor: '#FF5CA0',
  });
});

testOn('ios', 'reports the picked time', () => {
  const onChange = renderPicker();

  fireEvent(screen.getByLabelText('Expiry'), 'valueChange', {}, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

testOn('android', 'opens one dialog for the date and one for the time', () => {
  renderPicker();

  fireEvent.press(screen.getByRole('button', { name: /^Expiry, Mon,? 4 Mar$/ }));
  fireEvent.press(screen.getByRole('button', { name: /^Expiry, 0?9:30$/ }));

  const modes = jest.mocked(DateTimePickerAndroid.open).mock.calls.map(([{ mode }]) => mode);
  expect(modes).toEqual(['date', 'time']);
});

testOn('android', 'reports the value that a dialog confirms', () => {
  const onChange = renderPicker();
  fireEvent.press(screen.getByRole('button', { name: /Mar/ }));

  jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0].onValueChange({}, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DatePicker } from '../../src/native/DatePicker';
import { advanceTime, pressButton } from '../support/renderApp';

const SELECTED_DATE = new Date('2027-02-01T06:30:00Z');

async function renderPicker() {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <DatePicker mode="date" value={new Date()} timeZone="Asia/Kolkata" {...handlers} />
    </SafeAreaInsetsContext>,
  );
  await advanceTime();
  const controls = Platform.select({
    android: {
      chooseDate: (date) => openDialog.mock.lastCall[0].onValueChange({}, date),
      cancelPicker: () => openDialog.mock.lastCall[0].onDismiss(),
    },
    ios: {
      async chooseDate(date) {
        fireEvent(screen.getByTestId('date-picker'), 'change', {
          nativeEvent: { timestamp: date.getTime() },
        });
        await pressButton('Done');
      },
      cancelPicker: () => pressButton('Close'),
    },
  });
  return { ...handlers, ...controls };
}

test('confirms the chosen date', async () => {
  const { chooseDate, onConfirm } = await renderPicker();

  await chooseDate(SELECTED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('reports cancellation', async () => {
  const { cancelPicker, onCancel } = await renderPicker();

  await cancelPicker();

  expect(onCancel).toHaveBeenCalled();
});

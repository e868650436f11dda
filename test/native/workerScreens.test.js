import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID as newId } from 'node:crypto';
import { Platform, RefreshControl } from 'react-native';
import { createStore } from 'zustand/vanilla';
import App from '../../App.js';
import { at, entry, farm } from '../../dev/seed/builders.js';
import { ENTRIES, FEEDINGS } from '../../functions/domain/documents.js';
import NativeDateTimeInput from '../../src/components/form/NativeDateTimeInput.jsx';
import { memoryDatabase } from '../support/memoryDatabase.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { androidDialog } from './nativeModules.js';

const TODAY = '2027-02-09';
const setClock = (time) => jest.setSystemTime(at(TODAY, time));

beforeEach(() => jest.useFakeTimers({ now: at(TODAY, '05:55') }));

function startApp(...documents) {
  const database = memoryDatabase([farm({ id: 'farm', name: 'De Lindehoeve' }), ...documents]);
  const user = { id: 'worker', role: 'worker', fullName: 'Femke Veldkamp', active: true };
  const services = {
    database,
    newId,
    storage: memoryStorage(),
    network: createStore(() => ({ online: true })),
    account: { state: createStore(() => ({ ready: true, user })) },
    DateTimeInput: NativeDateTimeInput,
    report(_, error) {
      throw error;
    },
  };
  render(<App services={services} />);
  return database;
}

async function tap(name, time) {
  const button = await screen.findByRole('button', { name, disabled: false });
  if (time) setClock(time);
  await act(async () => fireEvent.press(button));
}

function choose(label, option) {
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  const native = picker.find(({ type, props }) => typeof type === 'string' && props.items);
  const position = native.props.items.findIndex((item) => item.label === option);
  const nativeEvent = {
    position,
    newIndex: position,
    newValue: native.props.items[position].value,
  };
  fireEvent(native, Platform.select({ ios: 'change', android: 'select' }), { nativeEvent });
}

const pickInstant = Platform.select({
  async ios(label, timestamp) {
    await tap(new RegExp(`^${label},`));
    const native = screen
      .UNSAFE_getByType(DateTimePicker)
      .find(({ type }) => typeof type === 'string');
    fireEvent(native, 'change', { nativeEvent: { timestamp } });
    await tap('Done');
  },
  async android(label, timestamp) {
    androidDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    await tap(new RegExp(`^${label},`));
    expect(androidDialog.open.mock.lastCall[0]).toMatchObject(
      label === 'Date' ? { firstDayOfWeek: 1 } : { is24Hour: true },
    );
  },
});

test('an entry is added with the native pickers', async () => {
  const database = startApp();
  await screen.findByText('Nothing planned');
  await tap('Add entry');
  choose('Farm', 'De Lindehoeve, Dalfsen');
  choose('Task type', 'Contract feeding');
  await pickInstant('Date', at('2027-02-10', '00:00'));
  await pickInstant('End', at(TODAY, '13:45'));
  await tap('Save');

  await screen.findByText('06:00–13:45 · Contract feeding');
  await waitFor(() =>
    expect(database.all(ENTRIES)).toMatchObject([
      { farmId: 'farm', date: '2027-02-10', endTime: '13:45' },
    ]),
  );
});

test('the timer runs, pauses, and has its end corrected with the native picker', async () => {
  const database = startApp(entry({ date: TODAY }));
  await tap('Start work');
  await tap('Start', '06:00');
  await tap('Pause', '07:00');
  await tap('Resume', '07:15');
  await tap('Stop', '08:20');
  await screen.findByLabelText('Minutes: 125');
  await pickInstant('End time', at(TODAY, '08:00'));
  await tap('Save');
  await waitFor(() =>
    expect(database.all(FEEDINGS)).toMatchObject([{ workedMinutes: 105, status: 'stopped' }]),
  );
});

test('pulling the schedule down fetches it again', async () => {
  const database = startApp();
  await screen.findByText('Nothing planned');
  database.put(entry({ date: TODAY }));
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await screen.findByText('De Lindehoeve');
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

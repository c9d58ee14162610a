import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createMemoryBackend} from '../support/memoryBackend';
import {memoryPhone} from '../support/memoryPhone';
import {renderApp} from '../support/renderApp';

const clinics = [...'ABC'].flatMap(letter =>
  Array.from({length: 6}, (_, n) => ({
    id: `${letter}${n}`,
    regionCode: 'TPE',
    nameEn: `${letter}${n} Clinic`,
    phone: `+88622${letter.charCodeAt(0)}0000${n}`,
  })),
);

jest.useFakeTimers();

async function openPhoneBook(facilities, overrides) {
  const phone = memoryPhone(createMemoryBackend({facilities}), overrides);
  renderApp(phone);
  fireEvent.press(await screen.findByText('Phone book'));
  await screen.findByText(new RegExp(`^${facilities.length} places`));
  return phone;
}

test('a screen reader steps through the index, with a tap at each letter', async () => {
  const {device} = await openPhoneBook(clinics);
  const index = screen.getByLabelText('Index');
  for (const actionName of [
    'increment',
    'increment',
    'increment',
    'decrement',
  ]) {
    await act(async () =>
      fireEvent(index, 'accessibilityAction', {nativeEvent: {actionName}}),
    );
  }
  expect(index).toHaveAccessibilityValue({text: 'B'});
  expect(device.tap).toHaveBeenCalledTimes(4);
});

test('a row’s layout may arrive after typing has removed the row', async () => {
  await openPhoneBook(clinics);
  let cell = screen.getByText('A3 Clinic');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const {onLayout} = cell.props;

  fireEvent.changeText(screen.getByLabelText(/^Name, pinyin/), '0226700005');
  await screen.findByText(/^1 place/);
  expect(() =>
    onLayout({nativeEvent: {layout: {width: 390, height: 90}}}),
  ).not.toThrow();
});

test('with the storage full it does not claim to work offline', async () => {
  const {storage} = memoryPhone();
  const {setItem} = storage;
  storage.setItem = (key, value) =>
    key.startsWith('phoneBook:')
      ? Promise.reject(new Error('Full'))
      : setItem(key, value);
  await openPhoneBook(clinics, {storage});
  expect(
    screen.getByText(/Could not be saved for offline use/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Works offline/)).toBeNull();
});

test('a recent call follows a new number, and goes when its place closes', async () => {
  const {storage} = await openPhoneBook(clinics);
  for (const name of [/^Call A0/, /^Call A1/]) {
    fireEvent.press(screen.getByLabelText(name));
  }
  await waitFor(async () =>
    expect(await storage.getItem('state:recents')).toContain('A1 Clinic'),
  );
  screen.unmount();

  await openPhoneBook(
    [{...clinics[0], phone: '+886229999999'}, ...clinics.slice(2)],
    {storage},
  );
  expect(screen.getByText('Recent calls')).toBeOnTheScreen();
  expect(screen.getAllByText('(02) 2999-9999')).toHaveLength(2);
  expect(screen.queryByText('A1 Clinic')).toBeNull();
});

import {screen, waitFor} from '@testing-library/react-native';
import release1 from '../fixtures/release-1/device.json';
import {createMemoryBackend} from '../support/memoryBackend';
import {memoryPhone, press, renderApp} from '../support/renderApp';
import {moveTo} from '../support/timeZone';

const expectShown = async text =>
  expect(await screen.findAllByText(text)).not.toEqual([]);

// The fixture is never regenerated: a new format adds a migration and a fixture of its own.
test("release 1's device storage opens whole, with no network", async () => {
  moveTo('Asia/Taipei');
  jest.useFakeTimers({now: new Date(release1.takenAt), advanceTimers: true});
  const phone = memoryPhone(createMemoryBackend());
  phone.device.online.set(false);
  Object.entries(release1.rows).forEach(row => phone.rows.set(...row));
  await phone.tokenStore.write(release1.keychain);
  renderApp(phone);

  await expectShown('Tainan');
  await expectShown('1500 / 2000 ml');
  await expectShown(/住在臺南的外婆/);
  await waitFor(() =>
    expect(phone.push.schedule).toHaveBeenCalledWith(
      expect.objectContaining({title: '慢箋第 2 次領藥', repeatDays: 28}),
    ),
  );

  await press('Phone book');
  await expectShown('Recent calls');
  await expectShown(/3 places/);
  expect(phone.rows.get('state:recents')).toBe(release1.rows['state:recents']);

  await press('Me');
  await expectShown('3 saved · 2 pinned');
  await press('Feedback');
  expect(await screen.findByDisplayValue('向陽診所')).toBeOnTheScreen();
});

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../src/App';

export {memoryPhone} from './memoryPhone';

// The whole app works in the background, so tests wait for outcomes and not for `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Presses the frontmost match. */
export async function press(text) {
  const matches = await screen.findAllByText(text);
  await act(async () => {
    fireEvent.press(matches.at(-1));
  });
}

export const renderApp = phone => render(<App services={phone} />);

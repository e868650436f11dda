import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

test('the shipped entry starts on Sign-in, and calls the project in its settings', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-agency ',
    EXPO_PUBLIC_FIREBASE_REGION: 'europe-west4',
  });
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index.js');
  const Root = register.mock.lastCall[1]();
  render(<Root />);

  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'worker@example.org');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText(/^Connection needed/);
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    'https://europe-west4-demo-agency.cloudfunctions.net/requestCode',
  ]);
});

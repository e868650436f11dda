import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

test('a build without settings names the missing ones', () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' ',
    EXPO_PUBLIC_FIREBASE_REGION: '',
  });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index.js');
  const Root = register.mock.lastCall[1]();
  render(<Root />);
  expect(
    screen.getByText('EXPO_PUBLIC_FIREBASE_PROJECT_ID EXPO_PUBLIC_FIREBASE_REGION'),
  ).toBeVisible();
});

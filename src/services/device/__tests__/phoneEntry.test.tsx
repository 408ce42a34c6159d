import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

// React Native loads its components lazily, so the first render includes their Babel transforms.
jest.setTimeout(180_000);
const WAIT_OPTIONS = {timeout: 60_000};

function renderRegisteredApp() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Caromline',
  );
  const PhoneApp = getComponent();
  render(<PhoneApp />);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}, WAIT_OPTIONS));
}

test('the phone entry starts the app on the device services', async () => {
  const consoleSpies = [
    jest.spyOn(console, 'error'),
    jest.spyOn(console, 'warn'),
  ];
  renderRegisteredApp();

  for (const name of ['Next', 'Next', 'Next', 'Place balls']) {
    await pressButton(name);
  }
  expect(
    await screen.findByRole('button', {name: 'Analyse'}, WAIT_OPTIONS),
  ).toBeEnabled();

  expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

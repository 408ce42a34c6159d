import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {AppRegistry, Linking} from 'react-native';
import {MeasuredArea} from '@/components/ui/MeasuredArea';
import {encodeShareCode} from '@/domain/share/shareCode';
import {getAppLink} from '@/domain/share/shareLink';
import {getStartingBalls} from '@/engine/table/startingSpots';

// React Native loads its components lazily, so a first render includes their Babel transforms.
jest.setTimeout(240_000);
configure({asyncUtilTimeout: 60_000});

function renderRegisteredApp() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Caromline',
  );
  const PhoneApp = getComponent();
  render(<PhoneApp />);
  return PhoneApp;
}

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', {name}));
  }
}

/** The test renderer computes no layout, and diagrams wait for one. */
function measureAreas() {
  const layout = {width: 360, height: 480};
  for (const area of screen.UNSAFE_getAllByType(MeasuredArea)) {
    fireEvent(area.children[0], 'layout', {nativeEvent: {layout}});
  }
}

test('the phone entry opens a link after onboarding and analyses its layout', async () => {
  const consoleSpies = [
    jest.spyOn(console, 'error'),
    jest.spyOn(console, 'warn'),
  ];
  const layout = {
    game: '3cushion',
    tableSize: 'large',
    cueColor: 'white',
    balls: getStartingBalls('3cushion', 'large'),
  };
  Linking.getInitialURL.mockResolvedValue(
    getAppLink(encodeShareCode({layout, language: 'en'})),
  );
  const PhoneApp = renderRegisteredApp();

  await pressButtons('Next', 'Next', 'Next', 'Place balls', 'Open');
  await screen.findByRole('button', {name: 'Analyse'});
  measureAreas();
  expect(screen.getByTestId('ball-cue')).toBeOnTheScreen();

  await pressButtons('Analyse');
  await screen.findByText(/^\d+ scoring paths?$/);
  measureAreas();
  expect(screen.getByTestId('route')).toBeOnTheScreen();

  expect(await createAsyncStorage('caromline').getAllKeys()).not.toHaveLength(
    0,
  );

  // Android's Back unmounts the root and keeps the runtime. The next link is an initial URL again.
  screen.unmount();
  render(<PhoneApp />);
  await screen.findByText('Shared layout');
  expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {RULER_PADDING_POINTS} from '@/domain/diagram/edgeRuler';
import {
  fitViewport,
  toScreenPoint,
  toTablePoint,
} from '@/domain/diagram/geometry';
import {createSamplePaths} from '@/domain/playback/__tests__/samplePaths';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {simulateShot} from '@/engine/physics/simulateShot';
import {getDistance} from '@/engine/table/dimensions';
import {ServicesContext} from '@/services/ServicesContext';
import {createTheme, ThemeContext} from '@/theme/theme';
import {LiveSpin} from '../advice/LiveSpin';
import {PlaybackControls} from '../playback/PlaybackControls';
import {PLAYBACK_PADDING, PlaybackTable} from '../playback/PlaybackTable';
import {PLAYBACK_RATES, usePlayback} from '../playback/usePlayback';
import {TableEditor} from '../table-editor/TableEditor';
import {ZoomSprite} from '../zoom/ZoomSprite';
import {transferToUiRuntime} from './uiRuntime';

let mockAdvanceAnimation: (elapsedMilliseconds: number) => void;

// Every hook runs its worklet as a phone would. Derived values and props are evaluated when read.
jest.mock('react-native-reanimated', () => {
  const {useEffect, useState} = require('react');
  const reactions = new Set();
  const {View} = require('react-native');
  const uiRuntime = require('./uiRuntime');
  const allowOnUiRuntime = source =>
    Object.assign(source, {isAvailableOnUiRuntime: true});
  const useSharedValue = initialValue =>
    useState(() => ({
      _isReanimatedSharedValue: true,
      value: initialValue,
      get() {
        return this.value;
      },
      set(value) {
        if (typeof value === 'function') {
          value(this);
        } else {
          this.value = value;
        }
      },
    }))[0];
  return {
    __esModule: true,
    default: {View, createAnimatedComponent: () => 'AnimatedComponent'},
    clamp: allowOnUiRuntime((value, min, max) =>
      Math.min(Math.max(value, min), max),
    ),
    isSharedValue: allowOnUiRuntime(
      value => value?._isReanimatedSharedValue === true,
    ),
    useSharedValue,
    useDerivedValue: worklet =>
      Object.defineProperty(useSharedValue(null), 'value', {
        get: uiRuntime.transferToUiRuntime(worklet),
      }),
    useAnimatedProps: uiRuntime.transferToUiRuntime,
    useAnimatedStyle: worklet => uiRuntime.transferToUiRuntime(worklet)(),
    useAnimatedReaction(...worklets) {
      const [prepare, react] = uiRuntime.transferToUiRuntime(worklets);
      useEffect(() => {
        const runReaction = () => react(prepare(), null);
        runReaction();
        reactions.add(runReaction);
        return () => reactions.delete(runReaction);
      });
    },
    Easing: {linear: progress => progress},
    ReduceMotion: {},
    cancelAnimation() {},
    withTiming:
      (target, {duration, easing}) =>
      sharedValue => {
        const start = sharedValue.value;
        mockAdvanceAnimation = elapsedMilliseconds => {
          const progress = Math.min(elapsedMilliseconds / duration, 1);
          sharedValue.value = start + (target - start) * easing(progress);
          reactions.forEach(runReaction => runReaction());
        };
      },
    useReducedMotion: () => false,
  };
});
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: Object.assign(({source}, ...args) => source(...args), {
    isAvailableOnUiRuntime: true,
  }),
}));
jest.mock('react-native-gesture-handler', () => ({
  GestureDetector: ({children}) => children,
  GestureStateManager: {
    activate: Object.assign(() => {}, {isAvailableOnUiRuntime: true}),
  },
  State: {ACTIVE: 4},
  usePanGesture: jest.fn(),
}));
jest.mock('@react-navigation/native', () => ({useFocusEffect() {}}));

const AREA = {width: 300, height: 520};
const samples = createSamplePaths(4).filter(({path}) => path.rank <= 4);

function renderInArea(element, isHighContrast = false) {
  const wrapper = ({children}) => (
    <ServicesContext value={{haptics: {}}}>
      <ThemeContext value={createTheme(isHighContrast, 'en')}>
        {children}
      </ThemeContext>
    </ServicesContext>
  );
  render(element, {wrapper});
  for (const area of screen.UNSAFE_root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  )) {
    fireEvent(area, 'layout', {nativeEvent: {layout: AREA}});
  }
}

/** Runs every animated-props worklet, and returns the results by test id. */
function drawFrame() {
  const entries = screen.UNSAFE_root.findAllByType('AnimatedComponent').map(
    ({props}) => [props.testID, props.animatedProps()],
  );
  expect(JSON.stringify(entries)).not.toMatch(/NaN|Infinity|undefined/);
  return Object.fromEntries(entries);
}

function getCircleCenter({d}: {d: string}) {
  const [x, y] = d.match(/-?[\d.]+/g)!.map(Number);
  return {x, y};
}

function Player({layout, path}) {
  const playback = usePlayback(layout, path);
  return (
    <>
      <PlaybackTable scene={playback.scene} />
      <LiveSpin scene={playback.scene} />
      <PlaybackControls playback={playback} />
    </>
  );
}

test('drawn balls are within 0.5 mm of the simulator at any time and speed', () => {
  expect(samples.length).toBeGreaterThan(25);
  samples.forEach(({layout, path}, sampleIndex) => {
    const rate = PLAYBACK_RATES[sampleIndex % PLAYBACK_RATES.length];
    const {motions, duration} = simulateShot(layout, path.shot, path.profile);
    const viewport = fitViewport(
      layout.tableSize,
      'upright',
      AREA,
      PLAYBACK_PADDING.upright,
    );
    renderInArea(<Player layout={layout} path={path} />, sampleIndex % 2 === 1);
    fireEvent.press(screen.getByText(`${rate}×`));
    fireEvent.press(screen.getByLabelText('Play'));

    let elapsedMilliseconds = 0;
    for (
      let frameMilliseconds = 17;
      (rate * elapsedMilliseconds) / 1000 < duration;
      frameMilliseconds *= 2
    ) {
      elapsedMilliseconds += frameMilliseconds;
      act(() => mockAdvanceAnimation(elapsedMilliseconds));
      const frame = drawFrame();
      for (const {ballId, segments} of motions) {
        const drawnPosition = toTablePoint(
          getCircleCenter(frame[`ball-${ballId}`]),
          viewport,
        );
        const expectedPosition = getBallStateAtTime(
          segments,
          (rate * elapsedMilliseconds) / 1000,
        );
        expect(getDistance(drawnPosition, expectedPosition)).toBeLessThan(0.5);
      }
    }
    expect(screen.getByLabelText('Replay')).toBeTruthy();
    screen.unmount();
  });
});

test('the scrubber seeks on the UI runtime', () => {
  const {layout, path} = samples[0];
  renderInArea(<Player layout={layout} path={path} />);
  const pan = transferToUiRuntime(
    usePanGesture.mock.calls
      .map(([config]) => config)
      .findLast(({onBegin}) => onBegin),
  );
  act(() => {
    pan.onBegin({x: 40});
    pan.onUpdate({x: AREA.width});
    pan.onFinalize();
  });
  const viewport = fitViewport(
    layout.tableSize,
    'upright',
    AREA,
    PLAYBACK_PADDING.upright,
  );
  const drawnPosition = toTablePoint(
    getCircleCenter(drawFrame()['ball-cue']),
    viewport,
  );
  expect(
    getDistance(
      drawnPosition,
      simulateShot(layout, path.shot, path.profile).finalBalls[0],
    ),
  ).toBeLessThan(0.5);
});

test('dragging and pinching run on the UI runtime', () => {
  const layout = {...samples[0].layout, balls: [{id: 'cue', x: 1000, y: 600}]};
  const viewport = fitViewport(
    layout.tableSize,
    'upright',
    AREA,
    RULER_PADDING_POINTS,
  );
  const handleBallMoved = jest.fn();
  const createEditor = () => (
    <TableEditor
      layout={layout}
      unconfirmedBallIds={['cue']}
      onBallMoved={handleBallMoved}
    />
  );
  renderInArea(createEditor());
  // The mock evaluates animated styles at render time.
  function getBallCenter() {
    screen.rerender(createEditor());
    const {width, transform} = StyleSheet.flatten(
      screen.UNSAFE_getByType(ZoomSprite).findByType('View').props.style,
    );
    const {x, y} = getCircleCenter(drawFrame()['ball-cue']);
    expect([x, y]).toEqual([width / 2, width / 2]);
    return {x: x + transform[0].translateX, y: y + transform[1].translateY};
  }
  const pan = transferToUiRuntime(usePanGesture.mock.lastCall[0]);
  const target = toScreenPoint({x: 1500, y: 400}, viewport);

  pan.onTouchesDown({allTouches: [toScreenPoint(layout.balls[0], viewport)]});
  pan.onTouchesMove({allTouches: [target]});
  expect(getDistance(getBallCenter(), target)).toBeLessThan(0.01);
  pan.onDeactivate({canceled: false});
  expect(handleBallMoved).toHaveBeenCalledWith(
    {...layout, balls: [{id: 'cue', x: 1500, y: 400}]},
    'cue',
  );

  const getTouches = (span: number) =>
    [-span / 2, span / 2].map(offset => ({
      x: target.x - 10,
      y: target.y + offset,
    }));
  pan.onTouchesDown({allTouches: getTouches(40)});
  pan.onTouchesMove({allTouches: getTouches(120)});
  expect(getBallCenter().x).toBeCloseTo(target.x + 20, 1);
});

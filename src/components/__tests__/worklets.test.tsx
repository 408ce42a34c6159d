import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {StyleSheet, Text} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {RULER_PADDING_POINTS} from '@/domain/diagram/edgeRuler';
import {
  fitViewport,
  toScreenPoint,
  toTablePoint,
} from '@/domain/diagram/geometry';
import {createSamplePaths} from '@/domain/playback/__tests__/samplePaths';
import {SWING_SECONDS} from '@/domain/playback/cueSwing';
import {getBallStateAtTime} from '@/engine/physics/ballStateAtTime';
import {simulateShot} from '@/engine/physics/simulateShot';
import {getDistance} from '@/engine/table/dimensions';
import {ServicesContext} from '@/services/ServicesContext';
import {createTheme, ThemeContext} from '@/theme/theme';
import {LiveSpin} from '../advice/LiveSpin';
import {PlayButton} from '../playback/PlayButton';
import {Scrubber} from '../playback/Scrubber';
import {
  PLAYBACK_PADDING_POINTS,
  PlaybackTable,
} from '../playback/PlaybackTable';
import {PLAYBACK_RATES, usePlayback} from '../playback/usePlayback';
import {TableEditor} from '../table-editor/TableEditor';
import {ZoomSprite} from '../zoom/ZoomSprite';
import {transferToUiRuntime} from './uiRuntime';

let mockAdvanceAnimation: (elapsedMilliseconds: number) => void;

// Every hook runs its worklet as a phone would. Derived values, props and styles are evaluated when read.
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
    useAnimatedStyle: worklet => ({
      evaluateStyle: uiRuntime.transferToUiRuntime(worklet),
    }),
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

function getAnimatedStyle(view) {
  return StyleSheet.flatten(view.props.style)?.evaluateStyle?.();
}

/** Runs every style and props worklet, and returns the props by test id. */
function drawFrame() {
  const entries = screen.UNSAFE_root.findAllByType('AnimatedComponent').map(
    ({props}) => [props.testID, props.animatedProps()],
  );
  const styles = screen.UNSAFE_root.findAllByType('View')
    .map(getAnimatedStyle)
    .filter(Boolean);
  expect(JSON.stringify(entries)).not.toMatch(/NaN|Infinity|undefined/);
  expect(JSON.stringify(styles)).not.toMatch(/NaN|null/);
  return Object.fromEntries(entries);
}

function getBallCenter(ballId: string) {
  const sprite = screen
    .UNSAFE_getAllByType(ZoomSprite)
    .find(node => node.findAllByProps({testID: `ball-${ballId}`}).length > 0)
    .findByType('View');
  const {width} = StyleSheet.flatten(sprite.props.style);
  const [{translateX}, {translateY}] = getAnimatedStyle(sprite).transform;
  return {x: translateX + width / 2, y: translateY + width / 2};
}

function Player({layout, path}) {
  const playback = usePlayback(layout, path);
  return (
    <>
      <PlaybackTable scene={playback.scene} />
      <LiveSpin scene={playback.scene} />
      <Scrubber playback={playback} />
      <PlayButton status={playback.status} onPress={playback.togglePlay} />
      {PLAYBACK_RATES.map(rate => (
        <Text
          key={rate}
          onPress={() => playback.changeRate(rate)}>{`${rate}×`}</Text>
      ))}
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
      PLAYBACK_PADDING_POINTS,
    );
    renderInArea(<Player layout={layout} path={path} />, sampleIndex % 2 === 1);
    fireEvent.press(screen.getByText(`${rate}×`));
    fireEvent.press(screen.getByLabelText('Play'));

    let elapsedMilliseconds = 0;
    for (
      let frameMilliseconds = 17;
      (rate * elapsedMilliseconds) / 1000 - SWING_SECONDS < duration;
      frameMilliseconds *= 2
    ) {
      elapsedMilliseconds += frameMilliseconds;
      act(() => mockAdvanceAnimation(elapsedMilliseconds));
      drawFrame();
      for (const {ballId, segments} of motions) {
        const drawnPosition = toTablePoint(getBallCenter(ballId), viewport);
        const expectedPosition = getBallStateAtTime(
          segments,
          (rate * elapsedMilliseconds) / 1000 - SWING_SECONDS,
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
    PLAYBACK_PADDING_POINTS,
  );
  const drawnPosition = toTablePoint(getBallCenter('cue'), viewport);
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
  renderInArea(
    <TableEditor
      layout={layout}
      unconfirmedBallIds={['cue']}
      onBallMoved={handleBallMoved}
    />,
  );
  const pan = transferToUiRuntime(usePanGesture.mock.lastCall[0]);
  const target = toScreenPoint({x: 1500, y: 400}, viewport);

  pan.onTouchesDown({allTouches: [toScreenPoint(layout.balls[0], viewport)]});
  pan.onTouchesMove({allTouches: [target]});
  expect(getDistance(getBallCenter('cue'), target)).toBeLessThan(0.01);
  drawFrame();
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
  expect(getBallCenter('cue').x).toBeCloseTo(target.x + 20, 1);
});

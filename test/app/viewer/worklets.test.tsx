import { render } from '@testing-library/react-native';
import * as gestureHandler from 'react-native-gesture-handler';
import * as reanimated from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Stage } from '@/components/drawing/stage/Stage';

function mockHooks(moduleName, hookNames) {
  const actual = jest.requireActual(moduleName);
  const spies = Object.fromEntries(hookNames.map(name => [name, jest.fn(actual[name])]));
  return { __esModule: true, ...actual, ...spies };
}

jest.mock('react-native-gesture-handler', () =>
  mockHooks('react-native-gesture-handler', ['usePanGesture', 'usePinchGesture', 'useTapGesture']),
);
jest.mock('react-native-reanimated', () =>
  mockHooks('react-native-reanimated', ['useAnimatedStyle', 'useAnimatedReaction']),
);

const LIBRARY_FUNCTIONS = new Set([scheduleOnRN, ...Object.values(reanimated)]);
const isAppFunction = value => typeof value === 'function' && !LIBRARY_FUNCTIONS.has(value);

/** The names of the functions that `callback` can reach and that are not worklets. */
function findNonWorklets(callback) {
  if (!callback.__workletHash) return [callback.name];
  return Object.values(callback.__closure ?? {})
    .filter(isAppFunction)
    .flatMap(findNonWorklets);
}

// A browser runs worklets as ordinary functions, so a missing directive would fail only on a phone.
test('the UI thread reaches only worklets, and the two functions passed to scheduleOnRN', () => {
  render(
    <gestureHandler.GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Stage
          {...{ width: 390, height: 844, top: 0, right: 0, bottom: 0 }}
          bounds={{ minX: 0, minY: 0, maxX: 3000, maxY: 1500 }}
          hasMinimap
          interactive
          zoomedIn
          onZoomed={jest.fn()}
        />
      </SafeAreaInsetsContext>
    </gestureHandler.GestureHandlerRootView>,
  );

  const callbacks = [...Object.values(gestureHandler), ...Object.values(reanimated)]
    .filter(jest.isMockFunction)
    .flatMap(hook => hook.mock.calls.flat())
    .flatMap(argument => (isAppFunction(argument) ? argument : Object.values(argument)))
    .filter(isAppFunction);
  expect(new Set(callbacks.flatMap(findNonWorklets))).toEqual(
    new Set(['handleTap', 'scheduleRedraw']),
  );
});

import '../app/device/native/camera';
import '../app/device/native/disk';
import '../app/device/native/modules';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { addressOf, PASSWORD } from '@dev/demo/cast';
import { DEMO_PROJECT } from '@dev/emulatorEnv';
import { SCREEN_ROUTES } from '@dev/screenRoutes';
import { App } from '@/App';
import { phoneDevice } from '@/device/phone';
import { queryClient, runtime } from '@/lib';
import { signIn, signOut } from '@/services/session';
import { startApp } from '@/services/start';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 30_000 });

const renderApp = () => render(<App settings={DEMO_PROJECT} device={phoneDevice} />);

/** Jest has no layout engine, and a drawing renders only after its container is measured. */
function fireLayoutEvents() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  const measuredViews = screen.root.findAll(node => node.type === 'View' && node.props.onLayout);
  for (const view of measuredViews)
    fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
}

beforeAll(() => startApp(DEMO_PROJECT, phoneDevice));
afterAll(() => deleteApp(runtime().app));

test('Sign-in renders', async () => {
  renderApp();
  expect(await screen.findByText('Company email')).toBeOnTheScreen();
});

describe('signed in to the demo shop', () => {
  beforeAll(() => signIn(addressOf('foreman'), PASSWORD));
  afterAll(() => signOut());

  test.each(SCREEN_ROUTES)('$screenName renders', async ({ taps, readyText }) => {
    renderApp();
    for (const { name } of taps) {
      // On iOS, React Navigation gives a bottom tab the role `button`.
      const [target] = await screen.findAllByRole(/^(button|tab)$/, { name });
      fireEvent.press(target);
    }
    await screen.findAllByText(readyText);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    fireLayoutEvents();

    expect(screen.queryByText('This screen stopped working')).not.toBeOnTheScreen();
  });
});

import { camera } from './native/camera';
import { act, render } from '@testing-library/react-native';
import { CodeCamera } from '@/device/phone/CodeCamera';

async function openCamera(first = {}) {
  const codes: string[] = [];
  const problems: string[] = [];
  const element = props => (
    <CodeCamera
      active
      lamp={false}
      onCode={text => codes.push(text)}
      onProblem={problem => problems.push(problem)}
      {...props}
    />
  );
  const view = render(element(first));
  await act(async () => {});
  async function update(props) {
    view.rerender(element(props));
    await act(async () => {});
  }
  return { codes, problems, update, close: view.unmount };
}

let now = 0;
beforeAll(() => {
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});

/** Each argument is what one frame holds. */
function film(...frames: (string | undefined)[][]) {
  for (const texts of frames) {
    now += 50;
    camera.scanner.onBarcodeScanned(texts.map(rawValue => ({ rawValue, displayValue: 'tidied' })));
  }
}

describe('opening', () => {
  test('asks once, looks for the four formats, and stops when closed', async () => {
    const { problems, close } = await openCamera();
    expect(camera).toMatchObject({ timesAsked: 1, running: true });
    expect(camera.scanner.barcodeFormats).toEqual([
      'qr-code',
      'data-matrix',
      'code-128',
      'code-39',
    ]);
    expect(problems).toEqual([]);

    close();
    expect(camera.running).toBe(false);
    await openCamera();
    expect(camera.timesAsked).toBe(1);
  });

  test('a refusal is told once, though the dialog pauses and resumes the app', async () => {
    camera.userAllows = false;
    const { problems, update } = await openCamera();
    await update({ active: false });
    await update({ active: true });
    expect(problems).toEqual(['denied']);
    expect(camera).toMatchObject({ timesAsked: 1, running: false });
  });

  test('a device with no back camera says so without asking', async () => {
    camera.back = undefined;
    const { problems } = await openCamera();
    expect(problems).toEqual(['absent']);
    expect(camera.timesAsked).toBe(0);
  });

  test('a camera that fails is told, and a frame that fails is not', async () => {
    const { problems } = await openCamera();
    camera.scanner.onError(new Error('No image'));
    expect(problems).toEqual([]);
    camera.events.emit('failed', new Error('Camera disabled by policy'));
    expect(problems).toEqual(['absent']);
  });
});

describe('reading', () => {
  test('a value counts when two readings agree, and a misread never does', async () => {
    const { codes } = await openCamera();
    film(['P-88213'], ['P-88218'], ['P-88213'], ['P-88218'], ['P-88213']);
    expect(codes).toEqual([]);
    film([], [undefined], ['P-88213']);
    expect(codes).toEqual(['P-88213']);
  });

  test('a label counts once while in view, and again when it comes back', async () => {
    const { codes } = await openCamera();
    film(...Array(60).fill(['P-88213']));
    now += 1500;
    film(['P-88213']);
    expect(codes).toEqual(['P-88213']);
    film(['P-88213']);
    expect(codes).toEqual(['P-88213', 'P-88213']);
  });

  test('of several codes on a label the fullest counts, with its GS1 separators', async () => {
    const gs1 = '\u001d100724518\u001d21P-88213';
    const { codes } = await openCamera();
    film(['0724518', gs1], [gs1, '0724518'], ['0724518'], ['0724518']);
    expect(codes).toEqual([gs1]);
  });

  test('frames that arrive after the screen is covered are dropped', async () => {
    const { codes, update } = await openCamera();
    await update({ active: false });
    film(['P-88213'], ['P-88213']);
    expect(camera.running).toBe(false);
    expect(codes).toEqual([]);
  });
});

describe('the lamp', () => {
  test('follows its switch, and comes back after a pause', async () => {
    const { problems, update } = await openCamera({ lamp: true });
    expect(camera.lamp).toBe('on');
    await update({ lamp: true, active: false });
    expect(camera.lamp).toBe('off');
    await update({ lamp: true, active: true });
    expect(camera.lamp).toBe('on');
    await update({ lamp: false });
    expect(camera.lamp).toBe('off');
    expect(problems).toEqual([]);
  });

  test.each([
    ['missing', { back: { id: 'back', hasTorch: false } }],
    ['too hot', { lampTooHot: true }],
  ])('does not stop the scan when it is %s', async (_, state) => {
    Object.assign(camera, state);
    const { codes, problems } = await openCamera({ lamp: true });
    film(['P-88213'], ['P-88213']);
    expect({ codes, problems }).toEqual({ codes: ['P-88213'], problems: [] });
  });
});

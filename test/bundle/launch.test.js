import { centsBetween, pitchHz } from '../support/measure';
import { PHONES } from '../support/phoneBundle';
import { launch } from '../support/phoneBundle/launch';
import { BLOCK_FRAMES, SAMPLE_RATE } from './phrase';

jest.useFakeTimers();

const [UNDETERMINED, BEGAN, ACTIVE, END] = [0, 2, 4, 5];
const TOUCH_DOWN = 1;

describe.each(PHONES)('the exported %s app', (platform) => {
  let phone;

  const viewOf = (testID) => phone.views.findLast((view) => view.testID === testID);

  async function settle() {
    await jest.advanceTimersByTimeAsync(200);
    expect(phone.errors).toEqual([]);
    const texts = phone.views.flatMap(({ text }) => text ?? []);
    expect(viewOf('notice') && texts.join(' | ')).toBeUndefined();
  }

  async function gesture(testID, ...events) {
    const handlerTag = phone.gestures.findLastIndex((each) => each?.tag === viewOf(testID).tag);
    events.forEach((event) => phone.sendToGesture({ handlerTag, absoluteY: 0, ...event }));
    await settle();
  }

  const BEGINNING = [
    { oldState: UNDETERMINED, state: BEGAN },
    { oldState: BEGAN, state: ACTIVE },
  ];

  async function tap(...testIDs) {
    for (const id of testIDs) await gesture(id, ...BEGINNING, { oldState: ACTIVE, state: END });
  }

  beforeAll(async () => {
    phone = launch(platform);
    await settle();
  });

  afterAll(() => jest.clearAllTimers());

  test('starts, and a touch sounds on the audio runtime', async () => {
    phone.sendToView(viewOf('grid').fiber, 'topLayout', { layout: { width: 780, height: 300 } });
    await settle();
    phone.sendToGesture({
      handlerTag: phone.gestures.findLastIndex((each) => each?.name === 'ManualGestureHandler'),
      eventType: TOUCH_DOWN,
      changedTouches: [{ id: 0, x: 150, y: 90 }],
    });

    const sides = [0, 1].map(() => new Float32Array(BLOCK_FRAMES));
    const buffers = sides.map((side) => side.buffer);
    const heard = new Float32Array(SAMPLE_RATE);
    for (let at = 0; at < heard.length; at += BLOCK_FRAMES) {
      phone.renderInto(buffers, BLOCK_FRAMES);
      heard.set(sides[0], at);
    }
    const hz = pitchHz(heard.subarray(SAMPLE_RATE / 2), SAMPLE_RATE);
    expect(Math.abs(centsBetween(hz, 220))).toBeLessThan(1);
  });

  test("gives the phone's own slider room for a thumb", async () => {
    await tap('open-menu');
    expect(phone.views.findLast(({ type }) => type === 'RNCSlider').minHeight).toBe(44);
  });

  test("moves a dragged row from the interface's runtime", async () => {
    await tap('open-performance', 'edit-performance', 'pick-gain', 'pick-legato');
    await gesture('reorder-0', ...BEGINNING, { state: ACTIVE, absoluteY: 15 });
    expect(phone.styles.at(-1)).toEqual({ transform: [{ translateY: 15 }] });
  });
});

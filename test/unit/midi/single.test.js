import { connectMonitor } from './monitor';

const config = { mode: 'single', baseChannel: 4, bendRangeSemis: 2, heightSends: 'none' };
const LEGATO = { polyMode: 'mono', legato: true };

test('the newest note owns the bend, and hands it back when it ends', async () => {
  const { down, move, up, take } = await connectMonitor({ config });
  down(1, 0);
  down(2, 7);
  move(1, -1);
  move(2, 8);
  expect(take()).toEqual(['93 3C 64', '93 43 64', 'E3 00 60']);
  up(2);
  up(1);
  expect(take()).toEqual(['83 43 40', 'E3 00 20', '83 3C 40']);
});

test('an older finger that slides past the range changes its note, and not the bend', async () => {
  const { down, move, take } = await connectMonitor({ config });
  down(1, 0);
  down(2, 7);
  take();
  move(1, 4.25);
  expect(take()).toEqual(['83 3C 40', '93 40 64']);
});

test.each([
  [1, 2],
  [2, 1],
])('a note under two fingers ends when %i and then %i have lifted', async (first, second) => {
  const { down, up, synth } = await connectMonitor({ config });
  down(1, 5, 0);
  down(2, 0, 1);
  up(first);
  expect(synth.sounding()).toMatchObject([{ note: 65 }]);
  up(second);
  expect(synth.sounding()).toEqual([]);
});

test('a hammer-on and a pull-off each start the new note before the old one ends', async () => {
  const { down, up, take } = await connectMonitor({ config, params: LEGATO });
  down(1, 0);
  down(2, 1);
  up(2);
  up(1);
  expect(take()).toEqual(['93 3C 64', '93 3D 64', '83 3C 40', '93 3C 64', '83 3D 40', '83 3C 40']);
});

test('a hammer-on within one note number only bends it', async () => {
  const { down, take } = await connectMonitor({ config, params: LEGATO });
  down(1, 0);
  down(2, 0.25);
  expect(take()).toEqual(['93 3C 64', 'E3 00 48']);
});

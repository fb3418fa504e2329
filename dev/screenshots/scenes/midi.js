import { withWebMidi } from '../../../test/support/browser/webMidi';

const OUTPUTS = [
  'Stage Piano',
  'IAC Driver Bus 1',
  'Network Session 1 in the rehearsal room, on the second port of the rack',
];

async function openMidiTab(app, outputs, access) {
  await withWebMidi(outputs, access).prepare(app.page);
  await app.restart();
  await app.openTab('midi');
}

const connectedAt = (testId) => async (app) => {
  await openMidiTab(app, OUTPUTS);
  await app.tap('midi-destination-0');
  await app.find(testId).evaluate((control) => control.scrollIntoView({ block: 'center' }));
};

export default {
  'midi-destinations': connectedAt('midi-destination-0'),
  'midi-profiles': connectedAt('midi-profile-classic'),
  'midi-channels': connectedAt('control-baseChannel'),
  'midi-expression': connectedAt('control-heightSends'),
  'midi-empty': (app) => openMidiTab(app, []),
  'midi-refused': (app) => openMidiTab(app, [], 'refused'),
  'midi-missing': (app) => openMidiTab(app, [], 'missing'),
};

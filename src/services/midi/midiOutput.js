import { MIDI_PROFILES, WIRE_FIELDS } from '../../constants/midiConfig';
import { pick } from '../../utils/objects';
import { createSignal } from '../../utils/signal';
import { createStore } from '../../utils/store';
import { createSetting } from '../storage/setting';
import { createBendTest } from './bendTest';
import { readMidiConfig } from './config';
import { createReceivers } from './receivers';

/** Plays the instrument's voices on the destinations that the player has enabled on a MidiPort. */
export function createMidiOutput({ port, instrument, records, notices, clock, lifecycle }) {
  const setting = createSetting({
    records,
    key: 'midi',
    label: 'the MIDI settings',
    read: readMidiConfig,
  });
  const getConfig = setting.getState;
  const { getState, setState, subscribe } = createStore({
    config: getConfig(),
    access: port.getAccess(),
    destinations: [],
    connectedCount: 0,
    testStage: null,
  });
  const activity = createSignal();
  const receivers = createReceivers({
    clock,
    getConfig,
    send(bytes, id) {
      port.send(bytes, id);
      activity.emit();
    },
  });
  const bendTest = createBendTest({
    clock,
    receivers,
    onStage: (testStage) => setState({ testStage }),
  });

  const ownSourceIds = () =>
    port.hasVirtualSource && getConfig().virtualSource ? [port.virtualSourceId] : [];

  function refresh() {
    const config = getConfig();
    const access = port.getAccess();
    const destinations = port.listDestinations().map((destination) => ({
      ...destination,
      enabled: config.enabledDestinationIds.includes(destination.id),
    }));
    const ids = destinations.filter(({ enabled }) => enabled).map(({ id }) => id);
    if (access.status === 'open') ids.push(...ownSourceIds());
    receivers.connect(ids);
    setState({ config, access, destinations, connectedCount: ids.length });
  }

  function applyConfig(config, previous) {
    const hasChanged = (key) => config[key] !== previous[key];
    receivers.dismissAllBut([...config.enabledDestinationIds, ...ownSourceIds()]);
    if (hasChanged('enabledDestinationIds')) port.setEnabled(config.enabledDestinationIds);
    if (hasChanged('virtualSource') && port.hasVirtualSource) {
      port.setVirtualSource(config.virtualSource);
    }
    if (hasChanged('builtInSound')) instrument.setSoundOn(config.builtInSound);
    if (Object.keys(WIRE_FIELDS).some(hasChanged)) {
      bendTest.stop();
      receivers.setupSoon();
    }
    refresh();
  }

  /** Changes any part of MidiConfig. Values are clamped, and unknown keys ignored. */
  function update(part) {
    const config = readMidiConfig({ ...getConfig(), ...part });
    const keys = Object.keys(config).filter((key) => key in part);
    setting.update(pick(config, keys));
  }

  /** Asks for access, which may show a system prompt. The MIDI tab calls it when it opens. */
  async function open() {
    try {
      await port.open({ network: true });
    } catch (error) {
      notices.report(error, 'MIDI could not be started');
    }
    refresh();
  }

  setting.subscribe(applyConfig);
  port.onChange(refresh);
  instrument.listen({ silence: bendTest.stop });
  instrument.listen(receivers);
  lifecycle.onBackground(bendTest.stop);
  lifecycle.onForeground(() => {
    receivers.setup();
    if (getState().access.networkRefused) open();
  });

  return {
    getState,
    subscribe,
    onActivity: activity.subscribe,
    hasVirtualSource: port.hasVirtualSource,
    open,
    update,
    async load() {
      await setting.load();
      const { builtInSound, enabledDestinationIds } = getConfig();
      if (!builtInSound) notices.inform('The built-in sound is off', 'Turn it on in the MIDI tab.');
      // Only the MIDI tab enables anything, so its prompts have been answered before. Should one
      // show again, the launch does not wait for it.
      if (enabledDestinationIds.length > 0 || ownSourceIds().length > 0) open();
    },
    setDestination(id, isEnabled) {
      const others = getConfig().enabledDestinationIds.filter((other) => other !== id);
      update({ enabledDestinationIds: isEnabled ? [...others, id] : others });
    },
    applyProfile: (id) => update(MIDI_PROFILES.find((profile) => profile.id === id).options),
    sendSetup() {
      receivers.setup();
      notices.inform('MIDI setup sent');
    },
    testBend: () => bendTest.play(getConfig().bendRangeSemis),
  };
}

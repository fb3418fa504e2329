import { mpeZone, noteChannels } from './channels';
import { createHeldNotes } from './heldNotes';
import { allOff, bendRange, mpeConfiguration } from './messages';
import { createWire } from './wire';

/**
 * A voice listener that plays one MIDI receiver, and knows what that receiver holds. `send` gets
 * arrays of whole messages.
 */
export function createMidiEncoder({ clock, config: firstConfig, send }) {
  const wire = createWire({ clock, send });
  let config = firstConfig;
  let notes = createHeldNotes({ wire, config });
  let announcedZone = null;

  function announceZone(zone) {
    if (announcedZone && announcedZone.manager !== zone?.manager) {
      wire.put(mpeConfiguration(announcedZone.manager, 0));
    }
    announcedZone = zone;
    if (!zone) return;
    wire.put(mpeConfiguration(zone.manager, zone.size));
    // A bend that earlier notes left on the manager channel would detune the whole zone.
    if (wire.hasMovedControls(zone.manager)) wire.resetChannel(zone.manager);
  }

  function setup(nextConfig = config) {
    notes.endAll();
    config = nextConfig;
    notes = createHeldNotes({ wire, config });
    // The zone goes first, as it resets the bend ranges.
    announceZone(mpeZone(config));
    noteChannels(config).forEach((channel) => {
      wire.resetChannel(channel);
      wire.put(bendRange(channel, config.bendRangeSemis));
    });
  }

  function stop() {
    notes.endAll();
    wire.put([...new Set([config.baseChannel, ...noteChannels(config)])].flatMap(allOff));
  }

  const thenSend = (action) => (first, second) => {
    action(first, second);
    wire.flush();
  };

  return {
    start: thenSend((voice) => notes.start(voice)),
    change: thenSend((voice) => notes.change(voice)),
    end: thenSend((voice) => notes.end(voice)),
    /** Panic. */
    silence: thenSend(() => {
      stop();
      setup();
    }),
    /** Starts a voice as a bend from the given note, in place of the nearest one. */
    startFrom: thenSend((voice, noteNumber) => notes.start(voice, noteNumber)),
    /** Ends the held notes and lets their tails ring. Their voices send nothing more. */
    endAll: thenSend(() => notes.endAll()),
    /** Ends the held notes, takes new options if given, and tells them to the receiver. */
    setup: thenSend(setup),
    /** Stops all sound on the receiver. */
    stop: thenSend(stop),
  };
}

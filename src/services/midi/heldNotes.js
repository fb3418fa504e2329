import { clamp } from '../../utils/numbers';
import { noteChannels } from './channels';
import { bendControl, heightControl, noteOff, noteOn } from './messages';
import { BEND_CENTRE, bendValue, nearestNote, needsAnotherNote } from './pitch';

const FIXED_VELOCITY = 100;

const scaleHeight = (voice, lowest) =>
  lowest + Math.round(clamp(voice.height, 0, 1) * (127 - lowest));

/** Gives each voice a channel and a note number, and puts what it does on the wire. */
export function createHeldNotes({ wire, config }) {
  const { baseChannel, bendRangeSemis, heightSends, retriggerOnOverflow, velocityFromY } = config;
  const isSingle = config.mode === 'single';
  /** By voice id, oldest first. A voice whose note was stolen has none. */
  const notes = new Map();
  /** The channel whose note ended longest ago comes first. */
  const freeChannels = noteChannels(config);
  let newest;

  const ownsChannel = (note) => !isSingle || note === newest;

  const sharesNumber = (note) =>
    isSingle && [...notes.values()].some((other) => other !== note && other.number === note.number);

  const bendOf = (note) => bendValue(note.number, note.voice.pitchCents, bendRangeSemis);

  function takeChannel() {
    if (isSingle) return baseChannel;
    if (freeChannels.length === 0) {
      const held = [...notes.values()];
      remove(held.find((note) => !note.voice.latched) ?? held[0]);
    }
    return freeChannels.shift();
  }

  function prepareChannel(note) {
    const bend = bendOf(note);
    const lastBend = wire.valueAtReceiver(note.bendControl);
    if (bend !== BEND_CENTRE || lastBend !== BEND_CENTRE) wire.putControl(note.bendControl, bend);
    if (note.heightControl) wire.putControl(note.heightControl, scaleHeight(note.voice, 0));
  }

  function createNote(voice, number = nearestNote(voice.pitchCents)) {
    const channel = takeChannel();
    return {
      voice,
      number,
      channel,
      slurs: voice.slurs,
      bendControl: bendControl(channel),
      heightControl: heightControl(channel, heightSends),
    };
  }

  function strike(note) {
    if (ownsChannel(note)) prepareChannel(note);
    const velocity = velocityFromY ? scaleHeight(note.voice, 1) : FIXED_VELOCITY;
    if (!sharesNumber(note)) wire.put(noteOn(note.channel, note.number, velocity));
  }

  function hurryControls(note) {
    wire.hurry(note.bendControl);
    wire.hurry(note.heightControl);
  }

  function release(note) {
    // The tail must ring at the finger's last pitch, and nothing may move it afterwards.
    hurryControls(note);
    if (!sharesNumber(note)) wire.put(noteOff(note.channel, note.number));
    if (!isSingle) freeChannels.push(note.channel);
  }

  function addNewest(note) {
    newest = note;
    strike(note);
    notes.delete(note.voice.id);
    notes.set(note.voice.id, note);
  }

  function remove(note) {
    release(note);
    notes.delete(note.voice.id);
  }

  /** The new note keeps the age of its finger, for stealing and for owning a shared bend. */
  function retrigger(note) {
    release(note);
    const next = createNote(note.voice);
    if (note === newest) newest = next;
    notes.set(next.voice.id, next);
    strike(next);
  }

  function follow(note) {
    const { voice } = note;
    if (retriggerOnOverflow && needsAnotherNote(note.number, voice.pitchCents, bendRangeSemis)) {
      retrigger(note);
    } else if (ownsChannel(note)) {
      wire.offerControl(note.bendControl, bendOf(note));
      if (note.heightControl) wire.offerControl(note.heightControl, scaleHeight(voice, 0));
    }
  }

  /** A jump in pitch is heard as a new note, so it does not wait as a bend may. */
  function leap(note) {
    follow(note);
    hurryControls(note);
  }

  function slur(note) {
    if (isSingle) {
      // A mono synth plays legato when the new note starts before the old one ends.
      addNewest(createNote(note.voice));
      release(note);
    } else {
      note.slurs = note.voice.slurs;
      leap(note);
    }
  }

  return {
    start: (voice, noteNumber) => addNewest(createNote(voice, noteNumber)),
    change(voice) {
      const note = notes.get(voice.id);
      if (!note) return;
      if (note.slurs === voice.slurs) follow(note);
      else slur(note);
    },
    end(voice) {
      const note = notes.get(voice.id);
      if (!note) return;
      remove(note);
      if (isSingle && note === newest && notes.size > 0) {
        newest = [...notes.values()].pop();
        leap(newest);
      }
    },
    endAll: () => notes.forEach(remove),
  };
}

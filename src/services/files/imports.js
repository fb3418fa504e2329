import { createPacer } from '../../utils/pacer';
import { offerBackup } from './offers/backupOffer';
import { offerPreset } from './offers/presetOffer';
import { offerWave } from './offers/waveOffer';
import { readImport } from './readImport';
import { createRefusalNotices } from './refusalNotices';

// An offer is `{ shown, save }`: what the import dialog shows, and what its button does.
const OFFERS = { wave: offerWave, preset: offerPreset, backup: offerBackup };

/** Reads incoming files in turn, and holds each as an offer until the player has answered it. */
export function createImports({ library, backups, notices, clock, show, work }) {
  const refusals = createRefusalNotices(notices);
  const waiting = [];
  let cameTogether = false;
  let lastId = 0;
  let current = null;

  function present(turn, offer) {
    current = Object.assign(turn, { offer });
    show({ ...offer.shown, id: turn.id });
  }

  function moveOn() {
    try {
      waiting.shift().release?.();
    } catch {
      // A copy that cannot be deleted costs the player nothing that they could mend.
    }
    return waiting.length ? openFirst() : undefined;
  }

  async function openFirst() {
    const [incoming] = waiting;
    try {
      const offer = await work('Reading the file', async () => {
        const found = await readImport(incoming, createPacer(clock));
        await library.loadAll();
        return OFFERS[found.kind](found, { library, backups, notices });
      });
      present({ id: ++lastId }, offer);
    } catch (error) {
      refusals.add(error, cameTogether && incoming.name);
      await moveOn();
    }
  }

  return {
    /** Resolves once the file is on offer, refused, or in line behind another. */
    async receive(incoming) {
      cameTogether = waiting.push(incoming) > 1;
      if (cameTogether) return;
      refusals.withdraw();
      await openFirst();
    },

    /** For a file that the system could not hand over. */
    fail(error) {
      refusals.withdraw();
      refusals.add(error);
    },

    async chooseWave(index) {
      const turn = current;
      turn.wanted = index;
      const offer = await turn.offer.choose(index);
      if (turn === current && turn.wanted === index) present(turn, offer);
    },

    /** Saves what is on offer, or rejects with the reason. */
    accept: (name) => (current.saving = current.offer.save(name)),

    /** Ends the offer with this id, saved or not, and goes on to the next file. */
    async dismiss(id) {
      if (current?.id !== id) return;
      const { saving } = current;
      current = null;
      show(null);
      // A restore that is under way still reads from the file.
      await saving?.catch(() => {});
      await moveOn();
    },
  };
}

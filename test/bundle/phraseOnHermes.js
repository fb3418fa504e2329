import { createOfflineSynth } from '../../modules/synth/offline';
import { playPhraseOn, SAMPLE_RATE } from './phrase';

console.log(JSON.stringify(playPhraseOn(createOfflineSynth(SAMPLE_RATE))));

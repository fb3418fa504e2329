import { useEffect, useState } from 'react';

import { useInstrument } from '../../contexts';
import { inNextFrame } from './inNextFrame';

/** Copies of the held voices, renewed at most once a frame and never inside a touch event. */
export function useVoices() {
  const instrument = useInstrument();
  const [voices, setVoices] = useState([]);

  useEffect(() => {
    const held = new Set();
    let frame = null;

    function draw() {
      frame = null;
      setVoices(Array.from(held, (voice) => ({ ...voice })));
    }

    function change() {
      frame ??= inNextFrame(draw);
    }

    const stop = instrument.listen({
      start: (voice) => change(held.add(voice)),
      end: (voice) => change(held.delete(voice)),
      change,
    });
    return () => {
      stop();
      if (frame !== null) cancelAnimationFrame(frame);
    };
  }, [instrument]);

  return voices;
}

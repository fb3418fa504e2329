import { useEffect, useRef, useState } from 'react';

const FOCUSABLE = 'input, [tabindex="0"]:not([aria-disabled="true"])';

/** A ref for a dialog. It takes the keyboard's focus, keeps Tab inside, and gives the focus back. */
export function useFocusInside() {
  const ref = useRef(null);
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    const dialog = ref.current;
    const stops = () => [...dialog.querySelectorAll(FOCUSABLE)];
    function wrap(event) {
      const order = event.shiftKey ? stops().reverse() : stops();
      if (event.key !== 'Tab' || ![dialog, order.at(-1)].includes(event.target)) return;
      event.preventDefault();
      order[0].focus();
    }
    dialog.tabIndex = -1;
    if (!dialog.contains(document.activeElement)) dialog.focus();
    dialog.addEventListener('keydown', wrap, { capture: true });
    return () => {
      // A dialog that follows this one has the focus already.
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, [opener]);
  return ref;
}

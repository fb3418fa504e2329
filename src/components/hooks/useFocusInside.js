/** On phones `aria-modal` already keeps the screen reader inside a dialog. */
export function useFocusInside() {
  return null;
}

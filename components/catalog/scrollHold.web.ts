/** A browser would scroll the list under a card that has been picked up, and cancel the drag. Returns the way to stop. */
export function holdScrollWhile(isHeld: () => boolean): () => void {
  const handleMove = (event: TouchEvent): void => {
    if (isHeld() && event.cancelable) event.preventDefault();
  };
  document.addEventListener('touchmove', handleMove, { passive: false });
  return () => document.removeEventListener('touchmove', handleMove);
}

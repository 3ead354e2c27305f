/** On a device, an active gesture already stops the list beneath it from scrolling. */
export const holdScrollWhile =
  (_isHeld: () => boolean): (() => void) =>
  () =>
    undefined;

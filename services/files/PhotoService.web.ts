/** A browser's own file picker offers the photos. */
export const pickPhoto = null;

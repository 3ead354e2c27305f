/** The user's own corner of the catalog: My furniture, favourites and recently placed pieces. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedPiece } from '@/types/catalog';

const RECENTS_KEPT = 24;

interface LibraryState {
  saved: SavedPiece[];
  /** Catalog keys or ids of saved pieces, newest first. */
  favourites: string[];
  recents: string[];
}

const EMPTY: LibraryState = { saved: [], favourites: [], recents: [] };

function without(keys: string[], key: string): string[] {
  return keys.filter((other) => other !== key);
}

export const librarySlice = createSlice({
  name: 'library',
  initialState: EMPTY,
  reducers: {
    pieceSaved(library, { payload: piece }: PayloadAction<SavedPiece>) {
      const index = library.saved.findIndex(({ id }) => id === piece.id);
      if (index < 0) library.saved.unshift(piece);
      else library.saved[index] = piece;
    },
    pieceRemoved(library, { payload: id }: PayloadAction<string>) {
      library.saved = library.saved.filter((piece) => piece.id !== id);
      library.favourites = without(library.favourites, id);
      library.recents = without(library.recents, id);
    },
    favouriteToggled(library, { payload: key }: PayloadAction<string>) {
      const { favourites } = library;
      library.favourites = favourites.includes(key) ? without(favourites, key) : [key, ...favourites];
    },
    pieceUsed(library, { payload: key }: PayloadAction<string>) {
      library.recents = [key, ...without(library.recents, key)].slice(0, RECENTS_KEPT);
    },
  },
});

export const libraryActions = librarySlice.actions;

/** Takes a card from the catalog to the plan, by a tap or under a finger. */
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useCanvas, type Carry } from '@/contexts/CanvasContext';
import { missingPack } from '@/core/furniture/catalog/entries';
import type { Listing } from '@/core/furniture/catalog/listing';
import { carryPiece, placePiece } from '@/core/tools/furniture/addPieces';
import { haptics } from '@/services/device/HapticsService';
import { selectFloor } from '@/store/editorSelectors';
import { libraryActions } from '@/store/slices/librarySlice';
import { selectPacks } from '@/store/slices/purchasesSlice';

import { useEdit } from './useEdit';
import { useAppStore } from './useStore';

interface Placing {
  place: (listing: Listing) => void;
  pickUp: (listing: Listing) => Carry;
}

export function usePlacing(): Placing {
  const canvas = useCanvas();
  const store = useAppStore();
  const navigation = useNavigation();
  const { apply } = useEdit();

  return useMemo(() => {
    /** A drop beside the canvas, or on a locked plan, uses nothing. */
    const noteUse = (listing: Listing, attempt: () => void): void => {
      const before = selectFloor(store.getState());
      attempt();
      if (selectFloor(store.getState()) === before) return;
      store.dispatch(libraryActions.pieceUsed(listing.key));
      haptics.success();
    };

    return {
      place: (listing) => {
        const wanted = missingPack(listing.template, selectPacks(store.getState()));
        if (wanted) navigation.navigate('Store', { wanted });
        else noteUse(listing, () => apply(placePiece(canvas.toolContext(), listing.template, canvas.visibleBox())));
      },
      pickUp: (listing) => {
        const carried = canvas.carry(carryPiece(canvas.toolContext(), listing.template));
        return {
          move: (at) => carried.move(at),
          drop: (at) => noteUse(listing, () => carried.drop(at)),
          cancel: () => carried.cancel(),
        };
      },
    };
  }, [apply, canvas, navigation, store]);
}

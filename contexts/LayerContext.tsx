/** Which modal is on top. A native modal hides all beneath it, so toasts and dialogs must open inside the top one. */
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

interface Layer {
  id: string;
  isDialog: boolean;
}

const LayersContext = createContext<Layer[]>([]);
const SetLayersContext = createContext<Dispatch<SetStateAction<Layer[]>>>(() => undefined);

export function LayerProvider({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  return (
    <SetLayersContext value={setLayers}>
      <LayersContext value={layers}>{children}</LayersContext>
    </SetLayersContext>
  );
}

/** Counts the caller as an open modal while it is mounted, and returns its id. */
export function useLayer(isDialog: boolean): string {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  useEffect(() => {
    setLayers((layers) => [...layers, { id, isDialog }]);
    return () => setLayers((layers) => layers.filter((layer) => layer.id !== id));
  }, [id, isDialog, setLayers]);
  return id;
}

/** The ids of the top modal and of the top one that is not a dialog; undefined stands for the app itself. */
export function useTopLayers(): { top?: string; topSheet?: string } {
  const layers = useContext(LayersContext);
  return { top: layers.at(-1)?.id, topSheet: layers.filter((layer) => !layer.isDialog).at(-1)?.id };
}

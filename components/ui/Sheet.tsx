/** A modal with a title. Its content is mounted only while it is visible. */
import type { ReactElement } from 'react';

import { useLayer } from '@/contexts/LayerContext';

import { DialogHost } from './DialogHost';
import { ModalFrame, type FrameContent } from './ModalFrame';

interface SheetProps extends FrameContent {
  visible?: boolean;
}

function OpenSheet(content: FrameContent): ReactElement {
  const layer = useLayer(false);
  return <ModalFrame {...content} layer={layer} above={<DialogHost layer={layer} />} />;
}

export function Sheet({ visible = true, ...content }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...content} /> : null;
}

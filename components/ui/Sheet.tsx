/** A modal with a title. Its content is mounted only while it is visible. */
import type { ReactElement } from 'react';

import { useDialogRequest } from '@/contexts/DialogContext';
import { useLayer } from '@/contexts/LayerContext';

import { DialogHost } from './overlays/DialogHost';
import { ModalFrame, type FrameContent } from './overlays/ModalFrame';
import { ModalWindow } from './overlays/ModalWindow';

interface SheetProps extends FrameContent {
  visible?: boolean;
}

function OpenSheet(content: FrameContent): ReactElement {
  const layer = useLayer(false);
  const question = useDialogRequest();
  return (
    <ModalWindow title={content.title} layer={layer} onBack={question ? () => question.answer(null) : content.onClose}>
      <DialogHost layer={layer}>
        <ModalFrame {...content} />
      </DialogHost>
    </ModalWindow>
  );
}

export function Sheet({ visible = true, ...content }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...content} /> : null;
}

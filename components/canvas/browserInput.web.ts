/** What only a browser needs of the canvas: the wheel, a contact's size, and layers that move without being repainted. */
import type { Tip } from './touch/contacts';
import type { Viewport } from './viewport';

const SETTLE_MS = 120;
const LINE_PX = 32;
/** Zoom for each pixel of a wheel, and of a trackpad's pinch, which comes as a wheel with Ctrl. */
const ZOOM_RATE = { wheel: 0.0015, pinch: 0.01 };

export const OWN_LAYER = { willChange: 'transform' };

let lastTip: Tip = { isPen: false, breadth: 0 };

const noteTip = ({ pointerType, width, height }: PointerEvent): void => {
  lastTip = { isPen: pointerType === 'pen', breadth: Math.max(width, height) };
};

/** What has just come down. The gesture handler tells only the kind of a gesture's first contact, and no size. */
export const tipOf = (): Tip => lastTip;

export function attachBrowserInput(canvas: HTMLElement, viewport: Viewport): () => void {
  let settling: ReturnType<typeof setTimeout> | undefined;
  const handleWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = canvas.getBoundingClientRect();
    const at = { x: event.clientX - left, y: event.clientY - top };
    const turned = event.deltaY * (event.deltaMode ? LINE_PX : 1);
    const zoom = Math.exp(Math.max(-0.5, Math.min(0.5, turned * (event.ctrlKey ? ZOOM_RATE.pinch : ZOOM_RATE.wheel))));
    viewport.hold(viewport.toPlan(at), { x: at.x - event.deltaX, y: at.y }, viewport.camera.get().mmPerPx * zoom);
    clearTimeout(settling);
    settling = setTimeout(() => viewport.settle(), SETTLE_MS);
  };
  // Left to the browser, a tap is followed by mouse events that take the focus from a field just made ready, and a
  // quick swipe starts an unseen fling that swallows the next tap.
  const claimTouch = (event: Event): void => void (event.cancelable && event.preventDefault());

  const listening = new AbortController();
  const options = { passive: false, signal: listening.signal };
  canvas.addEventListener('wheel', handleWheel, options);
  canvas.addEventListener('touchstart', claimTouch, options);
  canvas.addEventListener('pointerdown', noteTip, { ...options, capture: true });
  return () => listening.abort();
}

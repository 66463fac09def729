import type { PointerEvent as ReactPointerEvent } from 'react';
import type { Pixel } from './mapCamera';

const MAX_CLICK_DISTANCE = 4;

interface PointerHandlers {
  onClick: () => void;
  /** `offset` is the distance from where the pointer went down. */
  onDrag: (offset: Pixel) => void;
  onDragEnd: (offset: Pixel) => void;
}

/** Follows one pointer from `startEvent` until it is released, as a click or as a drag. */
export function trackPointer(startEvent: ReactPointerEvent, handlers: PointerHandlers): void {
  startEvent.stopPropagation();
  const abortController = new AbortController();
  const options = { signal: abortController.signal };
  let isDragging = false;
  const getOffset = (event: PointerEvent): Pixel => ({
    x: event.clientX - startEvent.clientX,
    y: event.clientY - startEvent.clientY,
  });

  const handleMove = (event: PointerEvent): void => {
    const offset = getOffset(event);
    isDragging ||= Math.hypot(offset.x, offset.y) > MAX_CLICK_DISTANCE;
    if (isDragging) handlers.onDrag(offset);
  };
  const handleRelease = (event: PointerEvent): void => {
    abortController.abort();
    if (isDragging) handlers.onDragEnd(getOffset(event));
    else handlers.onClick();
  };
  addEventListener('pointermove', handleMove, options);
  addEventListener('pointerup', handleRelease, options);
}

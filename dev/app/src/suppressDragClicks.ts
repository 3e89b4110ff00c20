const MAX_CLICK_DISTANCE = 10;

/** A mouse drag ends in a click, unlike a touch, and the click would open a swiped row. */
export function suppressDragClicks(): void {
  let startX = 0;

  window.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

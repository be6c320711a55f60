const MAX_CLICK_DISTANCE_PX = 10;

/** A mouse drag ends with a click, whereas a swipe on a phone presses nothing. */
export function ignoreClicksAfterDrags(): void {
  let startX = 0;
  document.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const isOnPhoto = event.target instanceof HTMLImageElement;
      if (isOnPhoto && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE_PX) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

const DRAG_THRESHOLD_PX = 10;

/** On iOS a swipe cancels the press that it starts on. The browser sends a click after a mouse drag. */
export function suppressClicksAfterDrag(container: HTMLElement): void {
  let pointerDownX = 0;
  container.addEventListener('pointerdown', event => (pointerDownX = event.clientX), {capture: true});
  container.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - pointerDownX) > DRAG_THRESHOLD_PX) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}

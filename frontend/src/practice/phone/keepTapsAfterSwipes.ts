/** Chromium takes a fast swipe for a fling even where nothing scrolls, and spends the next tap on stopping it. */
export function keepTapsAfterSwipes(): void {
  const refuseFling = (event: TouchEvent): void => {
    const isSwipeArea =
      event.target instanceof Element && event.target.closest('[style*="touch-action: none"]');
    if (isSwipeArea && event.cancelable) event.preventDefault();
  };
  document.addEventListener('touchmove', refuseFling, { passive: false });
}

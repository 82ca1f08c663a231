/** On a phone an active drag blocks scrolling. A browser would scroll and cancel the drag. */
export function preventScrollDuringDrag(): void {
  document.addEventListener(
    'touchmove',
    event => {
      if (event.cancelable && document.querySelector('[data-testid="drag-preview"]')) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}

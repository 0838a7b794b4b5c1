/** @type {typeof import('./doubleTaps.js').dropStrayTaps} */
export function dropStrayTaps() {
  /** @type {Element | null} */
  let previous = null;
  /** @param {MouseEvent} click */
  function judge(click) {
    const control = /** @type {Element} */ (click.target).closest('[role]');
    const isStray = click.detail > 1 && control !== previous;
    previous = control;
    if (!isStray) return;
    click.preventDefault();
    click.stopPropagation();
  }
  addEventListener('click', judge, { capture: true });
  return () => removeEventListener('click', judge, { capture: true });
}

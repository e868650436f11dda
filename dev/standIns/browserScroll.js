/**
 * A browser gives a hidden list's position as 0. A list that is left while it still scrolls hears
 * that, and on return draws rows that are out of sight. So it is told its position again.
 */
export function restoreHiddenScrolls() {
  const resized = new ResizeObserver((changes) => {
    for (const { target } of changes) {
      if (target.scrollTop) target.dispatchEvent(new Event('scroll'));
    }
  });
  const follow = ({ target, isTrusted }) =>
    isTrusted && target !== document && resized.observe(target);
  document.addEventListener('scroll', follow, { capture: true });
}

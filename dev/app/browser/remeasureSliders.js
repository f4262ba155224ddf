/** The slider's web build can miss its own position on the page, and measures it again only after a resize. */
export default function remeasureSliders() {
  document.addEventListener('pointerdown', ({ target }) => {
    if (target.closest('[role=slider]')) window.dispatchEvent(new Event('resize'));
  });
}

/**
 * Runs in the page, so it refers to nothing outside itself. Returns a description of each word that
 * is cut off or split across lines, and of each control that is unnamed or too small to tap.
 */
export function findLayoutFaults(minTargetSize) {
  const TOLERANCE = 1
  const CONTROL_SELECTOR =
    'button, [role=button], [role=tab], [role=radio], [role=slider], textarea, select, input:not([role=switch])'
  const faults = []

  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]')

  function isCutOff(rect, element) {
    const { overflowX, overflowY } = getComputedStyle(element)
    const box = element.getBoundingClientRect()
    const isOutsideX = rect.left < box.left - TOLERANCE || rect.right > box.right + TOLERANCE
    if (overflowX === 'hidden' && isOutsideX) return true
    // Text above or below a scroll view is reached by scrolling.
    if (overflowY === 'auto' || !element.parentElement) return false
    const centreY = rect.top + rect.height / 2
    if (overflowY === 'hidden' && (centreY < box.top || centreY > box.bottom)) return true
    return isCutOff(rect, element.parentElement)
  }

  const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  while (textNodes.nextNode()) {
    const node = textNodes.currentNode
    if (!isShown(node.parentElement)) continue
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range()
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      const rects = [...range.getClientRects()].filter((rect) => rect.width > 0)
      if (rects.some((rect) => rect.top > rects[0].top + rect.height / 2)) {
        faults.push(`"${word}" is split across lines`)
      } else if (rects.some((rect) => isCutOff(rect, node.parentElement))) {
        faults.push(`"${word}" is cut off`)
      }
    }
  }

  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isShown)) {
    const name = control.ariaLabel ?? control.textContent
    const { offsetWidth, offsetHeight } = control
    if (!name) faults.push(`A <${control.localName}> control has no name`)
    if (Math.min(offsetWidth, offsetHeight) < minTargetSize) {
      faults.push(`"${name}" is only ${offsetWidth} × ${offsetHeight} points`)
    }
  }
  return faults
}

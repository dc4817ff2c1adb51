/**
 * Runs in the page, so it refers to nothing outside itself. A browser sizes a view to its content
 * even when a child has `flexGrow`, whereas Yoga, the phones' layout engine, gives that view all the
 * available space. Returns a description of each such view.
 */
export function findYogaFaults() {
  const getStyle = (element, property) => String(element.computedStyleMap().get(property))
  const isRow = (element) => getStyle(element, 'flex-direction').startsWith('row')
  const isInFlow = (element) => !['absolute', 'fixed'].includes(getStyle(element, 'position'))
  const isGrowing = (element) => isInFlow(element) && Number(getStyle(element, 'flex-grow')) > 0

  function isStretched(view) {
    const alignSelf = getStyle(view, 'align-self')
    const alignment = alignSelf === 'auto' ? getStyle(view.parentElement, 'align-items') : alignSelf
    return ['normal', 'stretch'].includes(alignment)
  }

  function isSizedByContent(view) {
    if (!isInFlow(view) || getStyle(view, 'width') !== 'auto') return false
    if (isRow(view.parentElement)) return isRow(view) && !isGrowing(view)
    return !isStretched(view) && (isRow(view) || getStyle(view, 'height') === 'auto')
  }

  return [...document.querySelectorAll('#root div, [aria-modal] div')]
    .filter((view) => getStyle(view, 'display') === 'flex' && view.checkVisibility())
    .filter((view) => isSizedByContent(view) && [...view.children].some(isGrowing))
    .map((view) => `"${view.ariaLabel ?? view.textContent}" would fill its parent on a phone`)
}

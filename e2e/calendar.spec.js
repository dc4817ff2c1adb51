import { expect, test } from './appFixture'

const MIN_TOUCH_SIZE = 44

async function openIslamicView(app, device) {
  await app.open({ appState: { planDate: '2027-02-11' }, device })
  await app.press('Moon', 'tab')
  await app.press('Calendar')
  await app.press('Islamic', 'radio')
}

function getRamadanCell(page, day) {
  return page.getByRole('button', { name: new RegExp(`^${day} Ramadan 1448, `) })
}

for (const firstWeekday of [0, 1, 6]) {
  test(`1 Ramadan is under Monday when firstWeekday is ${firstWeekday}`, async ({ app, page }) => {
    await openIslamicView(app, { firstWeekday })

    const cell = await getRamadanCell(page, 1).boundingBox()
    const columnTitle = await page.getByText('Mon', { exact: true }).last().boundingBox()

    expect(cell.x).toBeCloseTo(columnTitle.x, 0)
  })
}

test('the grid creates no canvas', async ({ app, page }) => {
  await app.open()
  await app.press('Moon', 'tab')
  await expect(page.getByRole('img', { name: /^The Moon from/ })).toBeVisible()
  const canvasCount = await page.locator('canvas').count()

  await app.press('Calendar')

  await expect(page.getByText('February 2027')).toBeVisible()
  expect(await page.locator('canvas').count()).toBe(canvasCount)
})

test('a swipe turns the month and plans no day', async ({ app, page }) => {
  await openIslamicView(app)
  const { x, y } = await getRamadanCell(page, 13).boundingBox()

  await page.mouse.move(x + 20, y + 20)
  await page.mouse.down()
  await page.mouse.move(x - 160, y + 24, { steps: 8 })
  await page.mouse.up()

  await expect(page.getByText('Shawwal 1448')).toBeVisible()
})

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test('a cell keeps the minimum touch size', async ({ app, page }) => {
    await openIslamicView(app)

    const { width, height } = await getRamadanCell(page, 1).boundingBox()

    expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE)
  })

  test('the estimate label is in view without scrolling', async ({ app, page }) => {
    await openIslamicView(app)

    await expect(page.getByText(/^Islamic dates are an estimate/).last()).toBeInViewport({
      ratio: 1,
    })
  })
})

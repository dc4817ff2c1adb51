import { createI18n } from '../localization/i18n'
import { expect, test } from './appFixture'

const ARABIC_DEVICE = { languageCodes: ['ar'], isRtl: true }
const { t } = createI18n('ar')

async function getLeftEdge(locator) {
  return (await locator.boundingBox()).x
}

test('choosing Arabic reloads the app with its first tab on the right', async ({ app, page }) => {
  await app.open()
  await app.press('Settings')
  await app.press(/^Language/)

  await app.press('العربية', 'radio')

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl')
  const getTabEdge = (route) =>
    getLeftEdge(page.getByRole('tab', { name: t(`common.tabs.${route}`) }))
  expect(await getTabEdge('Plan')).toBeGreaterThan(await getTabEdge('Log'))
})

test('the time slider of Sky still runs from left to right', async ({ app, page }) => {
  await app.open({ device: ARABIC_DEVICE })

  await app.press(t('plan.alignInSky'))

  const getLabelEdge = (event) => getLeftEdge(page.getByText(t(`evening.${event}`)).last())
  expect(await getLabelEdge('sunset')).toBeLessThan(await getLabelEdge('moonset'))
})

test('the right half of the world map is still the east', async ({ app, page }) => {
  await app.open({ device: ARABIC_DEVICE })
  await app.press(t('plan.changeLocation'))
  const map = page.getByRole('img', { name: /^خريطة مبسطة/ })
  const { width, height } = await map.boundingBox()

  await map.click({ position: { x: 0.7 * width, y: 0.6 * height } })

  await expect(page.getByText(/جنوبًا، .+شرق/)).toBeVisible()
})

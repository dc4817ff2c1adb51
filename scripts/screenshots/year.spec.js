import { test } from '../../e2e/appFixture'
import { CAPE_TOWN, TROMSO } from '../../tests/records'

const SCENES = {
  ahead: {},
  'easier-evening': { places: [CAPE_TOWN] },
  polar: { places: [TROMSO] },
  'end-of-range': { device: { nowMs: Date.parse('2100-10-20T12:00Z') } },
}

for (const [name, options] of Object.entries(SCENES)) {
  test(`Year ahead: ${name}`, async ({ app }) => {
    await app.open(options)
    await app.press(new RegExp(`^${app.t('plan.yearAhead')}`))
    await app.saveScreenshot(`year-${name}`)
  })
}

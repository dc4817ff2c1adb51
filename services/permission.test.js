import { createPermission } from './permission'

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s reads as %s', async (status, canAskAgain, expectedStatus) => {
  const permission = createPermission(async () => ({ status, canAskAgain }))

  expect(await permission.getPermissionStatus()).toBe(expectedStatus)
})

test('a refused request is denied even when the system could prompt again', async () => {
  const permission = createPermission(null, async () => ({ status: 'denied', canAskAgain: true }))

  expect(await permission.requestPermission()).toBe('denied')
})

test('notifications that are permitted but disabled do not read as granted', async () => {
  const response = { status: 'denied', granted: true, canAskAgain: false }

  expect(await createPermission(async () => response).getPermissionStatus()).toBe('denied')
})

import { readdirSync } from 'node:fs'
import { join } from 'node:path'

import { ROUTES } from '../routes'

const APP_DIRECTORY = join(__dirname, '../../../src/app')

function getPathPattern(routeFile) {
  return `/${routeFile}`
    .replace('+not-found', 'no-such-page')
    .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
    .replace(/\[\w+\]/g, '*')
    .padStart(1, '/')
}

it('lists each route file of src/app once', () => {
  const expectedPatterns = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map(getPathPattern)

  const patterns = ROUTES.map(({ path }) => path.replace(/:\w+/g, '*'))

  expect(patterns.sort()).toEqual(expectedPatterns.sort())
})

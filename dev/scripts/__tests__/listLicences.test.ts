import { readFileSync } from 'node:fs'

import { LICENCES_PATH, listLicences } from '@dev/scripts/listLicences'

it('matches the committed list, which `npm run licences` updates', () => {
  const committedLicences = JSON.parse(readFileSync(LICENCES_PATH, 'utf8'))

  expect(committedLicences).toEqual(listLicences())
})

import { writeFileSync } from 'node:fs'

import { LICENCES_PATH, listLicences } from './listLicences'

writeFileSync(LICENCES_PATH, `${JSON.stringify(listLicences(), null, 2)}\n`)

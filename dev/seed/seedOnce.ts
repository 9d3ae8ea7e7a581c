import { createDevDependencies } from '@dev/functions/createDevDependencies'

import { createOrganisation, inviteMember } from './builders/organisation'
import { seedOrganisation } from './seedOrganisation'

/** Seeds the emulators unless they already hold an account. */
export async function seedOnce(): Promise<void> {
  const { users } = await createDevDependencies().auth.listUsers(1)
  if (users.length > 0) return

  console.log('Creating the sample organisation…')
  await seedOrganisation(await createOrganisation('example.com', inviteMember))
}

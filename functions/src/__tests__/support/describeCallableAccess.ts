import { ALL_ROLES, createMember, server } from './members'

/**
 * Declares the access tests that every member callable needs. `createCase` returns a `caller` and a
 * `request` that succeeds for that caller. Set `hasTargetDocument` to false if the request names no
 * existing document, so that another organisation has nothing to reach.
 */
export function describeCallableAccess(definition, createCase, { hasTargetDocument = true } = {}) {
  describe(`${definition.name} access`, () => {
    let caller
    let request

    beforeAll(async () => {
      const testCase = await createCase()
      caller = testCase.caller
      request = testCase.request
    })

    it('rejects a signed-out user', async () => {
      await expect(server.createClient(null)(definition, request)).rejects.toMatchObject({
        code: 'common.unauthenticated'
      })
    })

    it('rejects a deactivated member', async () => {
      const member = await createMember({ orgId: caller.orgId, active: false })

      await expect(member.callFunction(definition, request)).rejects.toMatchObject({
        code: 'common.permission_denied'
      })
    })

    if (definition.access !== 'member') {
      it('rejects a member without a required role', async () => {
        const roles = ALL_ROLES.filter((role) => !definition.access.includes(role))
        const member = await createMember({ orgId: caller.orgId, roles })

        await expect(member.callFunction(definition, request)).rejects.toMatchObject({
          code: 'common.permission_denied'
        })
      })
    }

    if (hasTargetDocument) {
      it('rejects a member of another organisation', async () => {
        const externalMember = await createMember()

        await expect(externalMember.callFunction(definition, request)).rejects.toMatchObject({
          code: expect.stringMatching(/^common\.(not_found|permission_denied|id_conflict)$/)
        })
      })
    }

    it('rejects a request with an unknown key', async () => {
      const response = caller.callFunction(definition, { ...request, unknownKey: true })

      await expect(response).rejects.toMatchObject({ code: 'common.invalid_request' })
    })

    it('accepts the permitted caller', async () => {
      await expect(caller.callFunction(definition, request)).resolves.toBeDefined()
    })
  })
}

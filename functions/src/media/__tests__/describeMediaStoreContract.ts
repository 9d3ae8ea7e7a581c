import { createHttpMediaStore } from '@/adapters/httpMediaStore'
import { uploadBytes } from '@dev/seed/builders/media'
import { confirmUploadCallable, signUploadCallable } from '@domain/media/callables'

import { createOwnKey, FILE_CONTENT } from './mediaFixtures'

export function signFileUpload(uploader, key) {
  return uploader.callFunction(signUploadCallable, { key, sizeBytes: FILE_CONTENT.length })
}

/** Declares what `MediaStore` guarantees on the object store that `createUploader`'s member uses. */
export function describeMediaStoreContract(createUploader) {
  describe('MediaStore contract', () => {
    let uploader
    let mediaStore
    let key

    function putFile(content = FILE_CONTENT) {
      return uploadBytes(uploader, key, Buffer.from(content))
    }

    async function putWithoutConfirming() {
      const { url, headers } = await signFileUpload(uploader, key)
      expect((await fetch(url, { method: 'PUT', headers, body: FILE_CONTENT })).status).toBe(200)
    }

    async function downloadFile() {
      const response = await fetch(await mediaStore.getUrl(key))
      return { contentType: response.headers.get('Content-Type'), content: await response.text() }
    }

    beforeAll(async () => {
      uploader = await createUploader()
      mediaStore = createHttpMediaStore(uploader.callFunction, jest.fn())
    })

    beforeEach(() => {
      key = createOwnKey(uploader)
    })

    it.each(['image/jpeg', 'video/mp4', 'video/quicktime', 'application/json'])(
      'returns the %s file that was put',
      async (contentType) => {
        key = createOwnKey(uploader, { contentType })

        await putFile()

        expect(await downloadFile()).toEqual({ contentType, content: FILE_CONTENT })
      }
    )

    it('completes a retry whose first attempt stopped before the confirmation', async () => {
      await putWithoutConfirming()

      await putFile()

      expect((await downloadFile()).content).toBe(FILE_CONTENT)
    })

    it('never overwrites a file', async () => {
      await putFile()

      await putFile('replacement')

      expect((await downloadFile()).content).toBe(FILE_CONTENT)
    })

    it('reports an unconfirmed file as pending', async () => {
      await putWithoutConfirming()

      await expect(mediaStore.getUrl(key)).rejects.toMatchObject({ code: 'media.upload_pending' })
    })

    it('deletes an unconfirmed file', async () => {
      await putWithoutConfirming()

      await mediaStore.delete(key)

      await expect(uploader.callFunction(confirmUploadCallable, { key })).rejects.toMatchObject({
        code: 'media.upload_failed'
      })
    })

    it('refuses to delete a confirmed file', async () => {
      await putFile()

      await expect(mediaStore.delete(key)).rejects.toMatchObject({
        code: 'media.already_confirmed'
      })
      expect((await downloadFile()).content).toBe(FILE_CONTENT)
    })
  })
}

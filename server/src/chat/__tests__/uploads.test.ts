import { randomUUID } from 'node:crypto'
import sharp from 'sharp'

import { encodeBuildCode } from '../../../../core/builds/code'
import { getDirectRoomId } from '../../../../core/chat/room-id'
import { MAX_UPLOAD_BYTES } from '../../../../core/contract/chat'
import { createBuild } from '../../../../test/builds/loadouts'
import { describeOnEachStore } from '../../../../test/server/suite'
import { deleteAccount } from '../../accounts/deletion'
import { MAX_UPLOAD_PIXELS, MAX_UPLOADS_PER_MINUTE, UNUSED_UPLOAD_LIFETIME_MS } from '../uploads'

const buildCode = encodeBuildCode(createBuild())
const createImage = (width = 8, height = 4) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })

describeOnEachStore('build cards', (backend) => {
  let sender, recipient, roomId, png
  beforeEach(async () => {
    ;[sender, recipient] = await backend.createHunters(2)
    roomId = getDirectRoomId(sender.id, recipient.id)
    png = await createImage().png().toBuffer()
  })
  async function uploadImage(bytes, uploadRoomId = roomId) {
    const id = randomUUID()
    await sender.call('uploadImage', {
      id,
      roomId: uploadRoomId,
      pngBase64: bytes.toString('base64'),
    })
    return id
  }
  const postBuild = async (fields, hunter = sender) =>
    (await hunter.connect()).request('send', {
      clientId: randomUUID(),
      roomId,
      body: '',
      buildCode,
      ...fields,
    })

  it('serves the re-encoded image to the room’s members', async () => {
    const { uploadId } = await postBuild({
      uploadId: await uploadImage(Buffer.concat([png, Buffer.from('appended bytes')])),
    })
    const image = await recipient.call('getImage', { id: uploadId })
    expect(image).toMatchObject({ width: 8, height: 4 })
    expect(Buffer.from(image.pngBase64, 'base64').includes('appended bytes')).toBe(false)
  })

  it('serves it to a moderator outside the room only once it is reported', async () => {
    const { id, uploadId } = await postBuild({ uploadId: await uploadImage(png) })
    const moderator = await backend.createHunter({ role: 'mod' })
    await expect(moderator.call('getImage', { id: uploadId })).rejects.toMatchObject({
      code: 'not_room_member',
    })
    await recipient.call('createReport', { messageId: id, reason: 'sexual' })
    await expect(moderator.call('getImage', { id: uploadId })).resolves.toMatchObject({ width: 8 })
  })

  it('refuses other formats, truncated files and too many pixels', async () => {
    const oversized = await createImage(4_000, MAX_UPLOAD_PIXELS / 4_000 + 1)
      .png()
      .toBuffer()
    for (const bytes of [
      await createImage().jpeg().toBuffer(),
      Buffer.from('<svg width="1" height="1"/>'),
      png.subarray(0, 40),
      oversized,
    ]) {
      await expect(uploadImage(bytes)).rejects.toMatchObject({ code: 'invalid_image' })
    }
  })

  it('refuses too many bytes', async () => {
    await expect(uploadImage(Buffer.alloc(MAX_UPLOAD_BYTES + 1))).rejects.toMatchObject({
      code: 'invalid_request',
    })
  })

  it('refuses an upload to a public room', async () => {
    await expect(uploadImage(png, 'world')).rejects.toMatchObject({ code: 'forbidden' })
  })

  it('limits the upload rate', async () => {
    for (let index = 0; index < MAX_UPLOADS_PER_MINUTE; index++) await uploadImage(png)
    await expect(uploadImage(png)).rejects.toMatchObject({ code: 'rate_limited' })
  })

  it('does not attach another hunter’s upload', async () => {
    expect(await postBuild({ uploadId: await uploadImage(png) }, recipient)).toMatchObject({
      buildCode,
      uploadId: null,
    })
  })

  it('purges only the uploads that no message uses', async () => {
    const [usedId, unusedId] = [await uploadImage(png), await uploadImage(png)]
    await postBuild({ uploadId: usedId })
    await backend.advanceTime(UNUSED_UPLOAD_LIFETIME_MS)
    expect(await backend.stores.uploads.findById(usedId)).toBeDefined()
    expect(await backend.stores.uploads.findById(unusedId)).toBeUndefined()
  })

  it('deletes uploads with the account', async () => {
    const { uploadId } = await postBuild({ uploadId: await uploadImage(png) })
    await deleteAccount(backend.context, sender.id, { eraseMessages: false })
    expect(await backend.stores.uploads.findById(uploadId)).toBeUndefined()
  })

  it('refuses a code that does not decode', async () => {
    await expect(postBuild({ buildCode: 'XYZ' })).rejects.toMatchObject({
      code: 'invalid_request',
      details: { field: 'buildCode' },
    })
  })

  it('drops any text around the code', async () => {
    expect(await postBuild({ buildCode: `unfiltered text ${buildCode}` })).toMatchObject({
      buildCode,
    })
  })
})

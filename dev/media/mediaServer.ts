import { randomUUID } from 'node:crypto'
import { createWriteStream, existsSync } from 'node:fs'
import { mkdir, rename, rm } from 'node:fs/promises'
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'

import sirv from 'sirv'

import { MEDIA_BUCKET } from '@dev/environment'
import { mediaKeySchema } from '@domain/media/mediaKey'

async function storeObject(request: IncomingMessage, filePath: string): Promise<number> {
  const partialPath = `${filePath}.${randomUUID()}`
  await mkdir(path.dirname(filePath), { recursive: true })
  try {
    await pipeline(request, createWriteStream(partialPath))
    if (existsSync(filePath)) return 412
    await rename(partialPath, filePath)
    return 200
  } finally {
    await rm(partialPath, { force: true })
  }
}

/** Stands in for one write-once S3 bucket, stored in `directory`. It checks no signatures. */
export function createMediaServer(directory: string): Server {
  const serveFile = sirv(directory, { dev: true })

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const [pathname = ''] = (request.url ?? '').split('?')
    const key = pathname.replace(`/${MEDIA_BUCKET}/`, '')
    const filePath = path.join(directory, MEDIA_BUCKET, key)

    if (mediaKeySchema.validate(key).error) {
      response.writeHead(400).end()
    } else if (request.method === 'PUT') {
      response.writeHead(await storeObject(request, filePath)).end()
    } else if (request.method === 'DELETE') {
      await rm(filePath, { force: true })
      response.writeHead(204).end()
    } else if (request.method === 'OPTIONS') {
      response.writeHead(204).end()
    } else {
      serveFile(request, response)
    }
  }

  return createServer((request, response) => {
    for (const name of ['Origin', 'Methods', 'Headers']) {
      response.setHeader(`Access-Control-Allow-${name}`, '*')
    }
    handleRequest(request, response).catch((error) => response.writeHead(500).end(String(error)))
  })
}

/** WebRTC implementations agree on data channel messages of up to 16 KiB. */
const CHUNK_LENGTH = 16_000
export const MAX_MESSAGE_LENGTH = 4_000_000

const PARTIAL_PREFIX = '+'
const FINAL_PREFIX = '.'

export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = []
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    const end = offset + CHUNK_LENGTH
    chunks.push((end < text.length ? PARTIAL_PREFIX : FINAL_PREFIX) + text.slice(offset, end))
  }
  return chunks
}

/** Returns the function that takes chunks in order. It discards a message past the length limit. */
export function createChunkReader(onMessage: (text: string) => void): (chunk: string) => void {
  let bufferedText = ''

  return (chunk) => {
    if (bufferedText.length <= MAX_MESSAGE_LENGTH) bufferedText += chunk.slice(1)
    if (!chunk.startsWith(FINAL_PREFIX)) return
    const text = bufferedText
    bufferedText = ''
    if (text.length <= MAX_MESSAGE_LENGTH) onMessage(text)
  }
}

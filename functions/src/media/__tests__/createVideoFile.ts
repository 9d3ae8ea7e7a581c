import { readFileSync } from 'node:fs'

import {
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output
} from 'mediabunny'

/** Repeats the sample clip's first frame once a second, with the index last as a camera writes it. */
export async function createVideoFile(
  durationSec,
  { Format = Mp4OutputFormat, framePaddingBytes = 0 } = {}
) {
  const source = new BufferSource(new Uint8Array(readFileSync('dev/public/sample-clip.mp4')))
  const track = await new Input({ formats: [MP4], source }).getPrimaryVideoTrack()
  const firstPacket = await new EncodedPacketSink(track).getFirstPacket()
  const frame = new Uint8Array(firstPacket.data.length + framePaddingBytes)
  frame.set(firstPacket.data)
  const decoderConfig = await track.getDecoderConfig()

  const packets = new EncodedVideoPacketSource(await track.getCodec())
  const output = new Output({
    format: new Format({ fastStart: false }),
    target: new BufferTarget()
  })
  output.addVideoTrack(packets)
  await output.start()
  for (let timeSec = 0; timeSec < durationSec; timeSec++) {
    await packets.add(new EncodedPacket(frame, 'key', timeSec, 1), { decoderConfig })
  }
  await output.finalize()
  return new Uint8Array(output.target.buffer)
}

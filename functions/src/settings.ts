import { defineInt, defineJsonSecret, defineString } from 'firebase-functions/params'
import type { GlobalOptions } from 'firebase-functions/v2/options'
import Joi from 'joi'

import type { GorushConfig } from './adapters/gorushPushSender'
import type { S3Config } from './adapters/s3ObjectStore'
import type { IceConfig } from './calls/iceServers'

const region = defineString('REGION', { default: 'us-central1' })
const minInstances = defineInt('MIN_INSTANCES', {
  default: 0,
  description: 'Warm instances of each function that operators wait for; billed while idle'
})

const bucketUrl = defineString('S3_BUCKET_URL', { description: 'Address of the media bucket' })
const bucketRegion = defineString('S3_REGION')

const pushGatewayUrl = defineString('PUSH_GATEWAY_URL', {
  default: '',
  description: 'Address of the Gorush gateway; empty turns push off'
})
const iosBundleId = defineString('IOS_BUNDLE_ID', {
  default: '',
  description: 'Required if PUSH_GATEWAY_URL is set'
})

const stunUrls = defineString('STUN_URLS', {
  default: '',
  description: 'Comma-separated stun: addresses; may be empty'
})
const turnUrls = defineString('TURN_URLS', {
  default: '',
  description: 'Comma-separated turn: or turns: addresses; empty turns relaying off'
})

type SecretName =
  'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY' | 'PUSH_GATEWAY_AUTHORIZATION' | 'TURN_SECRET'

/** One JSON secret, because a deployment requires a value for every secret that is declared. */
const secrets = defineJsonSecret<Partial<Record<SecretName, string>>>('SERVER_SECRETS', {
  description:
    'JSON with S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY and, if used, PUSH_GATEWAY_AUTHORIZATION and TURN_SECRET'
})

export const GLOBAL_OPTIONS: GlobalOptions = { region, secrets: [secrets] }
export const LATENCY_SENSITIVE_OPTIONS: Pick<GlobalOptions, 'minInstances'> = { minInstances }

const textSchema = Joi.string().trim()
const urlSchema = textSchema.replace(/\/+$/, '').uri({ scheme: ['http', 'https'] })

interface Setting {
  name: string
  value(): string
}

/** Throws an error that names `setting` if its value is missing or invalid. */
function readSetting(setting: Setting, schema = textSchema): string {
  return Joi.attempt(setting.value(), schema.label(setting.name))
}

function readSecret(name: SecretName): string {
  return readSetting({ name, value: () => secrets.value()[name] ?? '' })
}

function readUrlList(setting: Setting, scheme: string[]): string[] {
  const urls = setting
    .value()
    .split(/[\s,]+/)
    .filter((url) => url !== '')
  return urls.map((url) => Joi.attempt(url, Joi.string().uri({ scheme }).label(setting.name)))
}

export function readRegion(): string {
  return readSetting(region)
}

export function readS3Config(): S3Config {
  return {
    bucketUrl: readSetting(bucketUrl, urlSchema),
    region: readSetting(bucketRegion),
    accessKeyId: readSecret('S3_ACCESS_KEY_ID'),
    secretAccessKey: readSecret('S3_SECRET_ACCESS_KEY')
  }
}

export function readGorushConfig(): GorushConfig | null {
  if (pushGatewayUrl.value().trim() === '') return null
  return {
    gatewayUrl: readSetting(pushGatewayUrl, urlSchema),
    authorization: readSecret('PUSH_GATEWAY_AUTHORIZATION'),
    iosBundleId: readSetting(iosBundleId)
  }
}

export function readIceConfig(): IceConfig {
  const urls = readUrlList(turnUrls, ['turn', 'turns'])
  return {
    stunUrls: readUrlList(stunUrls, ['stun']),
    turn: urls.length > 0 ? { urls, secret: readSecret('TURN_SECRET') } : null
  }
}

import { defineInt, defineSecret, defineString } from 'firebase-functions/params'
import type { GlobalOptions } from 'firebase-functions/v2/options'
import Joi from 'joi'

import type { GorushConfig } from './adapters/gorushPushSender'
import type { S3Config } from './adapters/s3ObjectStore'
import type { IceConfig } from './calls/iceServers'

const region = defineString('REGION', { default: 'us-central1' })
const minInstances = defineInt('MIN_INSTANCES', {
  default: 0,
  description: 'Instances of each function that are kept warm, and billed while idle'
})

const bucketUrl = defineString('S3_BUCKET_URL', { description: 'Address of the media bucket' })
const bucketRegion = defineString('S3_REGION')
const accessKeyId = defineSecret('S3_ACCESS_KEY_ID')
const secretAccessKey = defineSecret('S3_SECRET_ACCESS_KEY')

const pushGatewayUrl = defineString('PUSH_GATEWAY_URL', {
  default: '',
  description: 'Address of the Gorush gateway; empty turns push off'
})
const iosBundleId = defineString('IOS_BUNDLE_ID', {
  default: '',
  description: 'Required if PUSH_GATEWAY_URL is set'
})
const pushAuthorization = defineSecret('PUSH_GATEWAY_AUTHORIZATION', {
  description: 'Authorization header for the gateway; any value if PUSH_GATEWAY_URL is empty'
})

const stunUrls = defineString('STUN_URLS', {
  default: '',
  description: 'Comma-separated stun: addresses; may be empty'
})
const turnUrls = defineString('TURN_URLS', {
  default: '',
  description: 'Comma-separated turn: or turns: addresses; empty turns relaying off'
})
const turnSecret = defineSecret('TURN_SECRET', {
  description: "coturn's static-auth-secret; any value if TURN_URLS is empty"
})

export const GLOBAL_OPTIONS: GlobalOptions = {
  region,
  minInstances,
  secrets: [accessKeyId, secretAccessKey, pushAuthorization, turnSecret]
}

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
    accessKeyId: readSetting(accessKeyId),
    secretAccessKey: readSetting(secretAccessKey)
  }
}

export function readGorushConfig(): GorushConfig | null {
  if (pushGatewayUrl.value().trim() === '') return null
  return {
    gatewayUrl: readSetting(pushGatewayUrl, urlSchema),
    authorization: readSetting(pushAuthorization),
    iosBundleId: readSetting(iosBundleId)
  }
}

export function readIceConfig(): IceConfig {
  const urls = readUrlList(turnUrls, ['turn', 'turns'])
  return {
    stunUrls: readUrlList(stunUrls, ['stun']),
    turn: urls.length > 0 ? { urls, secret: readSetting(turnSecret) } : null
  }
}

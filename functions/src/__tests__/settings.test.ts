import { readGorushConfig, readIceConfig, readRegion, readS3Config } from '../settings'

const S3_SETTINGS = {
  S3_BUCKET_URL: ' https://media.example.com/stepmark/ ',
  S3_REGION: 'eu-west-1',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'key\n'
}

function applySettings(settings) {
  const {
    S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY,
    PUSH_GATEWAY_AUTHORIZATION,
    TURN_SECRET,
    ...parameters
  } = settings
  const secrets = JSON.stringify({
    S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY,
    PUSH_GATEWAY_AUTHORIZATION,
    TURN_SECRET
  })
  jest.replaceProperty(process, 'env', { ...parameters, SERVER_SECRETS: secrets })
}

afterEach(() => {
  jest.restoreAllMocks()
})

describe('readRegion', () => {
  it('names a missing REGION', () => {
    applySettings({})

    expect(readRegion).toThrow('REGION')
  })
})

describe('readS3Config', () => {
  it.each([
    ['missing', undefined],
    ['malformed', 'key']
  ])('names a %s SERVER_SECRETS', (_name, secrets) => {
    jest.replaceProperty(process, 'env', { ...S3_SETTINGS, SERVER_SECRETS: secrets })

    expect(readS3Config).toThrow('SERVER_SECRETS')
  })

  it('removes surrounding whitespace and a trailing slash', () => {
    applySettings(S3_SETTINGS)

    expect(readS3Config()).toMatchObject({
      bucketUrl: 'https://media.example.com/stepmark',
      secretAccessKey: 'key'
    })
  })

  it.each(Object.keys(S3_SETTINGS))('names a missing %s', (name) => {
    applySettings({ ...S3_SETTINGS, [name]: '' })

    expect(readS3Config).toThrow(name)
  })
})

describe('readGorushConfig', () => {
  it('returns null without a gateway address', () => {
    applySettings({})

    expect(readGorushConfig()).toBeNull()
  })

  it('requires the authorization once a gateway address is set', () => {
    applySettings({ PUSH_GATEWAY_URL: 'https://push.example.com' })

    expect(readGorushConfig).toThrow('PUSH_GATEWAY_AUTHORIZATION')
  })

  it('requires the bundle id once a gateway address is set', () => {
    applySettings({
      PUSH_GATEWAY_URL: 'https://push.example.com',
      PUSH_GATEWAY_AUTHORIZATION: 'Bearer token'
    })

    expect(readGorushConfig).toThrow('IOS_BUNDLE_ID')
  })

  it('names an invalid gateway address', () => {
    applySettings({ PUSH_GATEWAY_URL: 'push.example.com' })

    expect(readGorushConfig).toThrow('PUSH_GATEWAY_URL')
  })
})

describe('readIceConfig', () => {
  it('has no servers by default', () => {
    applySettings({})

    expect(readIceConfig()).toEqual({ stunUrls: [], turn: null })
  })

  it('splits a list of addresses', () => {
    const urls = ['turn:relay.example.com:3478', 'turns:relay.example.com:443?transport=tcp']
    applySettings({ TURN_URLS: urls.join(', '), TURN_SECRET: 'secret' })

    expect(readIceConfig().turn).toEqual({ urls, secret: 'secret' })
  })

  it.each([
    ['TURN_URLS', { TURN_URLS: 'relay.example.com' }],
    ['TURN_SECRET', { TURN_URLS: 'turn:relay.example.com', TURN_SECRET: '' }]
  ])('names an invalid %s', (name, settings) => {
    applySettings(settings)

    expect(readIceConfig).toThrow(name)
  })
})

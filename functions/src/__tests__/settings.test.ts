import { readGorushConfig, readIceConfig, readS3Config } from '../settings'

const S3_SETTINGS = {
  S3_BUCKET_URL: ' https://media.example.com/stepmark/ ',
  S3_REGION: 'eu-west-1',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'key\n'
}

afterEach(() => {
  jest.restoreAllMocks()
})

describe('readS3Config', () => {
  it('removes surrounding whitespace and a trailing slash', () => {
    jest.replaceProperty(process, 'env', S3_SETTINGS)

    expect(readS3Config()).toMatchObject({
      bucketUrl: 'https://media.example.com/stepmark',
      secretAccessKey: 'key'
    })
  })

  it.each(Object.keys(S3_SETTINGS))('names a missing %s', (name) => {
    jest.replaceProperty(process, 'env', { ...S3_SETTINGS, [name]: '' })

    expect(readS3Config).toThrow(name)
  })
})

describe('readGorushConfig', () => {
  it('returns null without a gateway address', () => {
    jest.replaceProperty(process, 'env', {})

    expect(readGorushConfig()).toBeNull()
  })

  it('names an invalid gateway address', () => {
    jest.replaceProperty(process, 'env', { PUSH_GATEWAY_URL: 'push.example.com' })

    expect(readGorushConfig).toThrow('PUSH_GATEWAY_URL')
  })
})

describe('readIceConfig', () => {
  it('has no servers by default', () => {
    jest.replaceProperty(process, 'env', {})

    expect(readIceConfig()).toEqual({ stunUrls: [], turn: null })
  })

  it('splits a list of addresses', () => {
    const urls = ['turn:relay.example.com:3478', 'turns:relay.example.com:443?transport=tcp']
    jest.replaceProperty(process, 'env', { TURN_URLS: urls.join(', '), TURN_SECRET: 'secret' })

    expect(readIceConfig().turn).toEqual({ urls, secret: 'secret' })
  })

  it.each([
    ['TURN_URLS', { TURN_URLS: 'relay.example.com' }],
    ['TURN_SECRET', { TURN_URLS: 'turn:relay.example.com', TURN_SECRET: '' }]
  ])('names an invalid %s', (name, settings) => {
    jest.replaceProperty(process, 'env', settings)

    expect(readIceConfig).toThrow(name)
  })
})

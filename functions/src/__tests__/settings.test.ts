import { readGorushConfig, readS3Config } from '../settings'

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

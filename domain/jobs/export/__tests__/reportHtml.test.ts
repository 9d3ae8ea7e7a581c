import { createReportHtml, listReportMediaKeys } from '@domain/jobs/export/reportHtml'

const NO_IMAGES = { dataUrisByMediaKey: new Map(), missingLabel: 'Still uploading' }

/** Every text field holds `text`. */
function createReportFixture(text = 'Text') {
  const badge = { label: text, tone: 'info' }
  const callout = { title: text, message: text, tone: 'info' }
  const media = { mediaKey: 'photo.jpg', caption: text }
  const step = {
    order: 1,
    title: text,
    instructions: text,
    result: text,
    badges: [badge],
    callouts: [callout],
    media: [media]
  }
  const entry = { time: text, text, badge, details: [text], note: text, media }
  return {
    language: text,
    organisationName: text,
    documentName: text,
    reference: text,
    title: text,
    subtitle: text,
    outcome: callout,
    badges: [badge],
    facts: [{ label: text, value: text }],
    sections: [
      { type: 'steps', title: text, items: [step] },
      { type: 'entries', title: text, items: [entry] }
    ],
    closingNote: text
  }
}

it('renders markup in any text field as text', () => {
  const html = createReportHtml(createReportFixture('"></style><mark>'), NO_IMAGES)

  expect(html).not.toContain('<mark>')
  expect(html).toContain('<h1>&quot;&gt;&lt;/style&gt;&lt;mark&gt;</h1>')
})

it('embeds an image by its media key', () => {
  const dataUrisByMediaKey = new Map([['photo.jpg', 'data:image/jpeg;base64,AAAA']])

  const html = createReportHtml(createReportFixture(), { ...NO_IMAGES, dataUrisByMediaKey })

  expect(html).toContain('src="data:image/jpeg;base64,AAAA"')
})

it('labels an image that is missing', () => {
  expect(createReportHtml(createReportFixture(), NO_IMAGES)).toContain('Still uploading')
})

it('omits a section without items', () => {
  const sections = [{ type: 'entries', title: 'Problems', items: [] }]

  expect(createReportHtml({ ...createReportFixture(), sections }, NO_IMAGES)).not.toContain(
    'Problems'
  )
})

it('lists a media key once when two sections use it', () => {
  expect(listReportMediaKeys(createReportFixture())).toEqual(['photo.jpg'])
})

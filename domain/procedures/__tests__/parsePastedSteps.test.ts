import fc from 'fast-check'

import { parsePastedSteps } from '@domain/procedures/parsePastedSteps'

function parseTitles(text) {
  return parsePastedSteps(text).map((step) => step.title)
}

describe('parsePastedSteps with a list', () => {
  it.each([
    ['plain lines', 'Close the valve\nOpen the drain'],
    ['blank lines and CRLF', '\r\nClose the valve\r\n\r\n \r\nOpen the drain\r\n'],
    ['CR', 'Close the valve\rOpen the drain'],
    ['line separators', 'Close the valve\u2028Open the drain'],
    ['a BOM and no-break spaces', '\uFEFF1.\u00A0Close the\u00A0valve\n2.\u00A0Open the drain'],
    ['Word numbering', '1.\tClose the valve\n2.\tOpen the drain'],
    ['Word bullets', '\uF0B7\tClose the valve\n\uF0B7\tOpen the drain'],
    ['no space after the number', '1.Close the valve\n2)Open the drain'],
    ['gaps in the numbering', '5. Close the valve\n17. Open the drain'],
    ['a code fence', '```text\nClose the valve\nOpen the drain\n```'],
    ['parentheses', '(9) Close the valve\n(10) Open the drain'],
    ['unpunctuated numbers', '1 Close the valve\n2 Open the drain'],
    ['outline numbers', '4.1 Close the valve\n4.2 Open the drain'],
    ['step labels', 'Step 3: Close the valve\nSTEP 4 - Open the drain'],
    ['Spanish numbering', '1.- Close the valve\n2.- Open the drain'],
    ['letters', 'h) Close the valve\ni) Open the drain'],
    ['roman numerals', 'IV. Close the valve\nV. Open the drain'],
    ['mixed markers', '1. Close the valve\n• Open the drain'],
    ['Markdown tasks', '- [ ] Close the valve\n- [x] **Open the drain**'],
    ['repeated Markdown numbers', '1. Close the valve\n1. Open the drain'],
    ['Markdown headings', '## Step 1: Close the valve\n---\n## Step 2: Open the drain'],
    ['numbers on their own lines', '1.\nClose the valve\n2.\nOpen the drain'],
    ['an unindented first line', '1. Close the valve\n    2. Open the drain'],
    ['e-mail quoting', '> > 1. Close the valve\n> >\n> > 2. Open the drain'],
    ['a number column', '1\tClose the valve\n2\tOpen the drain']
  ])('reads %s', (_name, text) => {
    expect(parsePastedSteps(text)).toEqual([
      { title: 'Close the valve', body: '' },
      { title: 'Open the drain', body: '' }
    ])
  })

  it('returns no steps for blank text', () => {
    expect(parsePastedSteps(' \n\t\r\n')).toEqual([])
  })

  it.each([
    ['1.5 bar is the limit', '1.6 bar trips the pump'],
    ['1.5 Nm on the cover', '2.5 Nm on the flange'],
    ['10 mm bolts go on top', '11 mm bolts go below'],
    ['1 M8 bolt', '2 O-rings'],
    ['-5 °C is the minimum', '10 - 12 turns'],
    ['> 5 bar means stop', '10:30 is the handover'],
    ['J. Smith signs the permit', '3-way valve to bypass']
  ])('finds no marker in %p or %p', (...lines) => {
    expect(parseTitles(lines.join('\n'))).toEqual(lines)
  })

  it.each([
    ['indented bullets', '- Isolate\n  - Lock\n  - Tag\n- Drain', '• Lock\n• Tag'],
    ['unindented bullets', '1. Isolate\n• Lock\n• Tag\n2. Drain', '• Lock\n• Tag'],
    ['second-level Word bullets', '•\tIsolate\no\tLock\no\tTag\n•\tDrain', '• Lock\n• Tag'],
    ['nested letters', '1.\tIsolate\na.\tLock\nb.\tTag\n2.\tDrain', 'a. Lock\nb. Tag'],
    ['nested numbers', '1. Isolate\n   1. Lock\n   2. Tag\n2. Drain', '1. Lock\n2. Tag'],
    ['a paragraph', '1. Isolate\n\nUse your own lock.\n\n2. Drain', 'Use your own lock.'],
    ['text under a heading', '# Isolate\nUse your own lock.\n# Drain', 'Use your own lock.']
  ])('puts %s in the body', (_name, text, body) => {
    expect(parsePastedSteps(text)).toEqual([
      { title: 'Isolate', body },
      { title: 'Drain', body: '' }
    ])
  })

  it('joins hard-wrapped lines', () => {
    const text = '> 1. Close the suction valve slowly and hang your\n> lock on it\n> 2. Drain'

    expect(parseTitles(text)).toEqual([
      'Close the suction valve slowly and hang your lock on it',
      'Drain'
    ])
  })

  it('keeps a number that wrapping moved to the start of a line', () => {
    expect(parseTitles('1. Set the dial to\n45. Then wait\n2. Drain')).toEqual([
      'Set the dial to 45. Then wait',
      'Drain'
    ])
  })

  it('keeps a tool list out of the numbered steps', () => {
    expect(parseTitles('Tools:\n- Spanner\n- Rag\n\n1. Isolate\n2. Drain')).toEqual([
      'Tools:',
      'Isolate',
      'Drain'
    ])
  })

  it('continues an overlong line in the body after its first sentence', () => {
    const body = 'Wait until the gauge reads zero and nothing runs from the drain.'

    expect(parsePastedSteps(`Vent to approx. 0 bar. ${body}`)).toEqual([
      { title: 'Vent to approx. 0 bar.', body }
    ])
  })

  it('does not split a surrogate pair', () => {
    const title = 'x'.repeat(79)

    expect(parsePastedSteps(`${title}🔧`)).toEqual([{ title, body: '🔧' }])
  })
})

describe('parsePastedSteps with a table', () => {
  it.each([
    ['two columns', 'Isolate\tUse a lock\r\nDrain\t\r\n'],
    ['a header row', 'Title\tDescription\nIsolate\tUse a lock\nDrain'],
    ['a Spanish header row', 'Paso\tDescripción\nIsolate\tUse a lock\nDrain'],
    ['a number column', '#\tStep\tDetails\n10\tIsolate\tUse a lock\n20\tDrain\t'],
    ['columns in another order', 'Details\tTitle\tNo.\nUse a lock\tIsolate\t1\n\tDrain\t2'],
    ['an unknown column', 'No.\tTitle\tSafety\n1\tIsolate\tUse a lock\n2\tDrain'],
    ['semicolons under a header row', 'Title;Body\nIsolate;Use a lock\nDrain;'],
    ['numbered titles', '1. Isolate\tUse a lock\n2. Drain\t'],
    ['empty columns and rows', '\tIsolate\t\tUse a lock\n\t\t\t\n\tDrain\t\t'],
    ['a merged title cell', 'Title\tBody\nIsolate\t\n\tUse a lock\nDrain\t'],
    ['Markdown', '| Step | Details |\n|---|---|\n| Isolate | Use a lock |\n| Drain | |']
  ])('reads %s', (_name, text) => {
    expect(parsePastedSteps(text)).toEqual([
      { title: 'Isolate', body: 'Use a lock' },
      { title: 'Drain', body: '' }
    ])
  })

  it('reads a quoted cell with a line break and quotes', () => {
    expect(parsePastedSteps('Isolate\t"Turn to ""Off""\nLock it"')).toEqual([
      { title: 'Isolate', body: 'Turn to "Off"\nLock it' }
    ])
  })

  it('keeps quotes that do not enclose a cell', () => {
    expect(parseTitles('"Off" position\tCheck it\nFit the 2" hose\tBy hand')).toEqual([
      '"Off" position',
      'Fit the 2" hose'
    ])
  })

  it('keeps a first column of quantities', () => {
    expect(parseTitles('8\tBolts\n4\tWashers')).toEqual(['8', '4'])
  })
})

describe('parsePastedSteps with generated text', () => {
  const lineArbitrary = fc.record({
    prefix: fc.constantFrom(
      '',
      '',
      '1. ',
      '2)\t',
      '- ',
      '  • ',
      'a. ',
      '> ',
      '# ',
      'Step 3: ',
      '"',
      '\t'
    ),
    wordCount: fc.oneof(fc.nat(20), fc.nat(600)),
    separator: fc.constantFrom(' ', ' ', '\u00A0', '. ', '\t', ''),
    ending: fc.constantFrom('\n', '\r\n', '\r', '\n\n', ':\n', '"\n')
  })
  const textArbitrary = fc.array(lineArbitrary).map((lines) =>
    lines
      .map(({ prefix, wordCount, separator, ending }, lineIndex) => {
        const words = Array.from({ length: wordCount }, (_, index) => `w${lineIndex}x${index}z`)
        return prefix + words.join(separator) + ending
      })
      .join('')
  )
  const parameters = { seed: 1, numRuns: 200 }

  function listWords(text) {
    return text
      .replace(/\s/g, '')
      .match(/w\d+x\d+z/g)
      ?.join(' ')
  }

  it('keeps every word once and in order', () => {
    const property = fc.property(textArbitrary, (text) => {
      const parsedText = parsePastedSteps(text)
        .map(({ title, body }) => title + body)
        .join('')

      expect(listWords(parsedText)).toBe(listWords(text))
    })

    fc.assert(property, parameters)
  })

  it('returns only titled steps within the limits', () => {
    const property = fc.property(fc.oneof(textArbitrary, fc.string({ unit: 'binary' })), (text) =>
      parsePastedSteps(text).every(
        ({ title, body }) => /^.{1,80}$/.test(title) && body.length <= 2000
      )
    )

    fc.assert(property, parameters)
  })
})

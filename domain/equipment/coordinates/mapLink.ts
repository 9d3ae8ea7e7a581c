const LINK_PATTERN = /(?:https?:\/\/|geo:|www\.|maps\.)\S+/i

/** Services that write the latitude first. Others use the same parameters in the opposite order. */
const SUPPORTED_LINK_PATTERN =
  /^(?:geo:|(?:https?:\/\/)?(?:[\w-]+\.)*(?:google|apple|openstreetmap|osm|bing|waze)\.)/i

const PAIR = '(-?[\\d.]+), ?(-?[\\d.]+)'

/** Patterns for a marked place precede those for the centre of the viewport. */
const COORDINATE_PATTERNS = [
  // A Google link lists previously viewed places before the selected one.
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  new RegExp(`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`),
  new RegExp(`/(?:place|search)/${PAIR}`),
  // `geo:0,0?q=` is the convention for an address without coordinates.
  new RegExp(`^geo:(?!0,0\\?)${PAIR}`, 'i'),
  new RegExp(`(?:[?&](?:ll|center)=|/@)${PAIR}`),
  /[?&]cp=(-?[\d.]+)~(-?[\d.]+)/,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/
]

/** Shared text often has the name of the place before its link. */
export function findLink(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[0] ?? null
}

/** Returns the coordinates in `link` as `latitude; longitude`, or null if it has none. */
export function extractCoordinateText(link: string): string | null {
  if (!SUPPORTED_LINK_PATTERN.test(link)) return null
  // decodeURIComponent would throw on a link that was cut off inside an escape sequence.
  const decodedLink = link
    .replace(/%2C/gi, ',')
    .replace(/%7E/gi, '~')
    .replace(/%20|\+/g, ' ')
  for (const pattern of COORDINATE_PATTERNS) {
    const match = pattern.exec(decodedLink)
    if (match) return `${match[1]}; ${match[2]}`
  }
  return null
}

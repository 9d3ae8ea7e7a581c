export function getMediaDirectory(userId: string): string {
  return `users/${userId}/media`
}

/** Where `FileStore` keeps this user's copy of `mediaKey`. */
export function getMediaPath(userId: string, mediaKey: string): string {
  return `${getMediaDirectory(userId)}/${mediaKey.replaceAll('/', '_')}`
}

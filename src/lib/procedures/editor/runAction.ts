import { showError } from '@/lib/feedback/toast'

/** Starts `action` synchronously, shows its error if it fails, and resolves to whether it succeeded. */
export async function runAction(
  action: () => boolean | void | Promise<boolean | void>
): Promise<boolean> {
  try {
    return (await action()) ?? true
  } catch (error) {
    showError(error)
    return false
  }
}

import {
  confirmUploadCallable,
  deleteUploadCallable,
  signDownloadsCallable,
  signUploadCallable
} from '@domain/media/callables'
import { createCallable } from '@functions/common/createCallable'
import type { ServerDependencies } from '@functions/common/dependencies'
import type { FunctionGroup } from '@functions/common/functionGroup'

import { signDownloads } from './signDownloads'
import { confirmUpload, deleteUpload, signUpload } from './uploads'

export function createMediaFunctions(dependencies: ServerDependencies): FunctionGroup {
  return {
    signUpload: createCallable(dependencies, signUploadCallable, signUpload),
    confirmUpload: createCallable(dependencies, confirmUploadCallable, confirmUpload),
    deleteUpload: createCallable(dependencies, deleteUploadCallable, deleteUpload),
    signDownloads: createCallable(dependencies, signDownloadsCallable, signDownloads)
  }
}

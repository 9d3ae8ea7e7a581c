import { extendTailwindMerge } from 'tailwind-merge'

/** Joins class names, skipping falsy values; a later class overrides a conflicting earlier one. */
export const mergeClasses = extendTailwindMerge({
  extend: { theme: { borderRadius: ['control', 'card', 'sheet'] } }
})

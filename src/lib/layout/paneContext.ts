import { createContext } from 'react'

/** Which part of a `SplitView` a screen is in; `single` outside one. */
export const PaneContext = createContext<'single' | 'list' | 'detail'>('single')

import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useId,
  useLayoutEffect,
  useState
} from 'react'
import { Keyboard, View } from 'react-native'

type Overlays = Record<string, ReactNode>

const SetOverlaysContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null)

/**
 * Draws overlays above `children` in the same native window. React Native's `Modal` is not used,
 * because on iOS it hides toasts and cancels a picker or a second modal that opens as it closes.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<Overlays>({})
  const entries = Object.entries(overlays)
  return (
    <SetOverlaysContext value={setOverlays}>
      <View collapsable={false} aria-hidden={entries.length > 0} className="flex-1">
        {children}
      </View>
      {entries.map(([id, overlay], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < entries.length - 1}
          className="absolute inset-0"
        >
          {overlay}
        </View>
      ))}
    </SetOverlaysContext>
  )
}

/** Renders `children` in the nearest `OverlayHost`; they see the host's contexts, not the screen's. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const id = useId()
  const setOverlays = use(SetOverlaysContext)
  if (!setOverlays) throw new Error('Overlay requires an OverlayHost')

  // Otherwise typing continues in a field that the overlay covers.
  useLayoutEffect(() => Keyboard.dismiss(), [])

  useLayoutEffect(() => {
    setOverlays((overlays) => ({ ...overlays, [id]: children }))
  }, [id, children, setOverlays])

  useLayoutEffect(
    () => () => setOverlays(({ [id]: removedOverlay, ...otherOverlays }) => otherOverlays),
    [id, setOverlays]
  )

  return null
}

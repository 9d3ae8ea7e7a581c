import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react'
import { type FocusEvent, ScrollView, View } from 'react-native'
import { KeyboardController } from 'react-native-keyboard-controller'

/** Space for the label above a field, and for the hint or error below it. */
const FIELD_MARGIN = 32

export type FormScrollViewHandle = Pick<ScrollView, 'scrollTo'>

interface FormScrollViewProps {
  ref?: Ref<FormScrollViewHandle>
  children: ReactNode
}

/**
 * Keeps the focused field in view inside a `KeyboardAvoidingView`. `KeyboardAwareScrollView` would
 * add the keyboard's height a second time there, and leave the field behind a footer.
 */
export function FormScrollView({ ref, children }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const focusedFieldRef = useRef<FocusEvent['target']>(null)
  const viewportRef = useRef({ offset: 0, height: 0 })

  useImperativeHandle(ref, () => ({
    scrollTo: (options) => scrollViewRef.current?.scrollTo(options)
  }))

  function scrollToFocusedField(): void {
    if (!contentRef.current || !KeyboardController.isVisible()) return
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current
      const minOffset = top + height + FIELD_MARGIN - viewport.height
      // A field that is taller than the viewport shows its top.
      const offset = Math.min(Math.max(viewport.offset, minOffset), top - FIELD_MARGIN)
      scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false })
    })
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerClassName="grow"
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height
        scrollToFocusedField()
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="grow"
        onBlur={() => (focusedFieldRef.current = null)}
        onFocus={({ target }) => {
          focusedFieldRef.current = target
          scrollToFocusedField()
        }}
      >
        {children}
      </View>
    </ScrollView>
  )
}

import { useImperativeHandle, useRef, type Ref } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Points kept visible below the focused field, for its error message or the thickness gauge. */
const FOCUSED_FIELD_MARGIN = 96;

/** A page's scroll view. When the keyboard shrinks it, the focused field stays in sight. */
export function FormScroll({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroll.current!);

  function scrollToFocusedField(visibleHeight: number) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) => {
      const minOffset = y + height + FOCUSED_FIELD_MARGIN - visibleHeight;
      if (minOffset > offset.current) scroll.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // iOS's number pads have no key that closes them.
      keyboardDismissMode={Platform.select({ ios: 'on-drag' })}
      scrollEventThrottle={100}
      tabIndex={0}
      {...props}
      ref={scroll}
      innerViewRef={content}
      onScroll={event => {
        offset.current = event.nativeEvent.contentOffset.y;
        props.onScroll?.(event);
      }}
      onLayout={event => {
        // iOS resizes on keyboardWillShow, but `isVisible` is true only after keyboardDidShow.
        const mayHaveKeyboard = Platform.OS === 'ios' || Keyboard.isVisible();
        if (mayHaveKeyboard) scrollToFocusedField(event.nativeEvent.layout.height);
        props.onLayout?.(event);
      }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { SCREEN_CONTENT } from '../../styles/theme';

/** A screen's scrolling body. It keeps the focused input in view when the keyboard opens, as Android does by itself. */
export default function FormScrollView({ ref, children }) {
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    if (Platform.OS !== 'ios' || !navigation.isFocused()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (x, y, width, height) => {
      const minOffsetY = y + height + SCREEN_CONTENT.padding - layout.height;
      if (minOffsetY > 0) scrollRef.current?.scrollTo({ y: minOffsetY });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      onLayout={revealFocusedInput}
      contentContainerStyle={SCREEN_CONTENT}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

import { useRef, type RefObject } from 'react';
import type {
  LayoutChangeEvent,
  LayoutRectangle,
  ScrollView,
} from 'react-native';

import { spacing } from '../constants/theme';

export interface FieldScrollProps {
  /** For the field's container, which is a direct child of the scroll view. */
  onLayout: (event: LayoutChangeEvent) => void;
  onFocus: () => void;
}

interface FieldScrolling {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For a view that has the size of the scroll view. */
  onViewportLayout: (event: LayoutChangeEvent) => void;
  getFieldProps: (name: string) => FieldScrollProps;
}

/** Keeps the focused field and its error in view as the keyboard shrinks a form. */
export function useFieldScrolling(): FieldScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const fieldLayouts = useRef<Record<string, LayoutRectangle>>({});
  const focusedName = useRef('');

  function scrollToFocusedField(): void {
    const field = fieldLayouts.current[focusedName.current];
    if (field) {
      const spaceAbove = viewportHeight.current - field.height - spacing.sm;
      const y = Math.max(field.y - Math.max(spaceAbove, 0), 0);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
  }

  return {
    scrollViewRef,
    onViewportLayout({ nativeEvent }) {
      viewportHeight.current = nativeEvent.layout.height;
      scrollToFocusedField();
    },
    getFieldProps: name => ({
      onLayout({ nativeEvent }) {
        fieldLayouts.current[name] = nativeEvent.layout;
        scrollToFocusedField();
      },
      onFocus() {
        focusedName.current = name;
        scrollToFocusedField();
      },
    }),
  };
}

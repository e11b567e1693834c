import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns whether a view is shorter than `height`, and that view's `onLayout`. */
export function useIsShorterThan(height: number): [boolean, (event: LayoutChangeEvent) => void] {
  const [isShorter, setIsShorter] = useState(false);
  return [isShorter, event => setIsShorter(event.nativeEvent.layout.height < height)];
}

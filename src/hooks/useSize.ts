import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A view's size, null until it is laid out. A screen that is covered keeps its last size. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width === 0) return;
    setSize((known) =>
      known?.width === width && known.height === height ? known : { width, height },
    );
  }, []);
  return [size, onLayout];
}

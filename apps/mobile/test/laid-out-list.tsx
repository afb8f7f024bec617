import type * as Legend from '@legendapp/list/react-native';
import { useEffect, useImperativeHandle, useRef, type ComponentProps } from 'react';

const legend = jest.requireActual<typeof Legend>('@legendapp/list/react-native');

interface MockScrollView {
  props: { onLayout: (event: object) => void };
}

/** The real list, which draws no rows until it is told its size: here, a very tall screen. */
export function LegendList({ ref, ...props }: ComponentProps<typeof legend.LegendList>) {
  const list = useRef<Legend.LegendListRef>(null);
  useImperativeHandle(ref, () => list.current!);
  useEffect(() => {
    const scrollView = list.current!.getNativeScrollRef() as unknown as MockScrollView;
    scrollView.props.onLayout({
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 4000 } },
    });
  }, []);
  return (
    <legend.LegendList
      ref={list}
      {...props}
      getFixedItemSize={() => 80}
      initialScrollAtEnd={false}
    />
  );
}

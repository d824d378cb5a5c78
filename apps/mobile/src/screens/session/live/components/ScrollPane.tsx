import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

type ScrollPaneProps = PropsWithChildren<{
  /** The pane scrolls back to its top when this changes. */
  resetKey: string;
}>;

export function ScrollPane({ resetKey, children }: ScrollPaneProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrolledRef = useRef(false);
  useEffect(() => {
    if (isScrolledRef.current) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  return (
    <ScrollView
      ref={scrollViewRef}
      onScroll={event => {
        isScrolledRef.current = event.nativeEvent.contentOffset.y !== 0;
      }}
      scrollEventThrottle={16}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      alwaysBounceVertical={false}
      className="flex-1"
      contentContainerClassName="grow gap-3"
    >
      {children}
    </ScrollView>
  );
}

import {
  createContext,
  type ReactElement,
  type RefCallback,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { useRefusedForms } from '@/hooks/useRefusedForms';

/** Enough to show the row that an error stands under. */
const ROOM_ABOVE_FAULT = 88;

const FaultRefContext = createContext<RefCallback<View> | null>(null);

/** The ref for a view that shows an error. */
export function useFaultRef(): RefCallback<View> | null {
  return useContext(FaultRefContext);
}

function topWithin(content: View, view: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost error in it when a form is refused. */
export function FaultScrollView({
  children,
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const faults = useRef(new Set<View>());

  const faultRef = useCallback((view: View) => {
    faults.current.add(view);
    return () => void faults.current.delete(view);
  }, []);

  useEffect(() => {
    async function showFirstFault(): Promise<void> {
      const within = content.current;
      if (!within || faults.current.size === 0) return;
      const tops = await Promise.all([...faults.current].map((view) => topWithin(within, view)));
      scroll.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ROOM_ABOVE_FAULT) });
    }
    return useRefusedForms.subscribe(showFirstFault);
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...props}
    >
      <View ref={content} style={contentContainerStyle}>
        <FaultRefContext value={faultRef}>{children}</FaultRefContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });

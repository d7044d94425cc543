import {
  createContext,
  type ReactElement,
  type RefObject,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { useRefusedForms } from '@/hooks/useRefusedForms';

/** Enough to show the row that an error stands under. */
const ROOM_ABOVE_FAULT = 88;

const FaultsContext = createContext<Set<View> | null>(null);

/** The ref for a view that may show an error. */
export function useFaultRef(showsError: boolean): RefObject<View | null> {
  const faults = useContext(FaultsContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!showsError || !faults || !view) return;
    faults.add(view);
    return () => void faults.delete(view);
  }, [showsError, faults]);
  return ref;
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
  const [faults] = useState(() => new Set<View>());

  useEffect(() => {
    async function showFirstFault(): Promise<void> {
      const within = content.current;
      if (!within || faults.size === 0) return;
      const tops = await Promise.all([...faults].map((view) => topWithin(within, view)));
      scroll.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ROOM_ABOVE_FAULT) });
    }
    return useRefusedForms.subscribe(showFirstFault);
  }, [faults]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...props}
    >
      <View ref={content} style={contentContainerStyle}>
        <FaultsContext value={faults}>{children}</FaultsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });

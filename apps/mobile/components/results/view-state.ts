import {
  type ComponentRef,
  createContext,
  type RefObject,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import type { ScrollView } from "react-native";
import { useDebouncedCallback } from "use-debounce";

const SCROLL_DEBOUNCE_MS = 200;

interface ResultViewState {
  /** The id of the expanded section, or "" for none. */
  section: string;
  scrollY: number;
}

export interface ViewStateProps {
  /** Read on mount only. */
  initialViewState?: ResultViewState;
  /** Called when the section changes, when scrolling settles, and on unmount if one is pending. */
  onViewStateChange?: (viewState: ResultViewState) => void;
}

type SectionState = readonly [section: string, setSection: (section: string) => void];

export const SectionContext = createContext<SectionState | null>(null);

export function useResultSection(): SectionState {
  const sectionState = use(SectionContext);
  if (!sectionState) throw new Error("useResultSection requires a ResultLayout ancestor");
  return sectionState;
}

interface ViewStateController {
  sectionState: SectionState;
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  /** Scrolls to the initial offset. Does nothing once the view has scrolled. */
  restoreScroll: () => void;
  recordScroll: (scrollY: number) => void;
}

export function useViewState({
  initialViewState = { section: "", scrollY: 0 },
  onViewStateChange,
}: ViewStateProps): ViewStateController {
  const [section, setSection] = useState(initialViewState.section);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollYRef = useRef(initialViewState.scrollY);
  const hasScrolledRef = useRef(false);
  const reportViewState = useDebouncedCallback(
    (viewState: ResultViewState) => onViewStateChange?.(viewState),
    SCROLL_DEBOUNCE_MS,
  );

  useEffect(() => () => reportViewState.flush(), [reportViewState]);

  const sectionState = useMemo<SectionState>(() => {
    function changeSection(nextSection: string) {
      setSection(nextSection);
      reportViewState({ section: nextSection, scrollY: scrollYRef.current });
      reportViewState.flush();
    }
    return [section, changeSection];
  }, [section, reportViewState]);

  function restoreScroll() {
    if (hasScrolledRef.current || scrollYRef.current === 0) return;
    scrollViewRef.current?.scrollTo({ y: scrollYRef.current, animated: false });
  }

  function recordScroll(offset: number) {
    // The offset is fractional on high-density screens, and negative during an iOS bounce.
    const scrollY = Math.max(0, Math.round(offset));
    hasScrolledRef.current = true;
    if (scrollY === scrollYRef.current) return;
    scrollYRef.current = scrollY;
    reportViewState({ section, scrollY });
  }

  return { sectionState, scrollViewRef, restoreScroll, recordScroll };
}

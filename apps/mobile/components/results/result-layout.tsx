import {
  ActionBar,
  ChevronLeftIcon,
  FadeIn,
  getTeamBackground,
  IconButton,
  Text,
  useIsCompact,
  XStack,
  YStack,
} from "@signal-caller/ui";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { goBack } from "../../lib/navigation/go-back";
import { OfflineBanner } from "../shell/offline-banner";
import { ResultHero, type ResultHeroProps } from "./result-hero";
import { SectionContext, useViewState, type ViewStateProps } from "./view-state";

/** The offset beyond which most of the headline is out of view. */
const TITLE_SCROLL_THRESHOLD = 72;
/** Extends the team color above the content, where an iOS bounce would reveal the background. */
const OVERSCROLL_HEIGHT = 1000;

interface ResultBarProps {
  backgroundColor: string;
  title?: string;
  action?: ReactNode;
}

function ResultBar({ backgroundColor, title, action }: ResultBarProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsCompact();
  return (
    <YStack paddingTop={insets.top} backgroundColor={backgroundColor}>
      {isFocused && <StatusBar style="light" />}
      <XStack minHeight="$row" alignItems="center" gap="$xs" paddingHorizontal={6}>
        <IconButton icon={ChevronLeftIcon} tone="onTeam" label="Back" onPress={goBack} />
        <YStack flex={1} paddingRight={action ? 0 : "$md"}>
          {title ? (
            <FadeIn>
              <Text variant={isCompact ? "bodyStrong" : "header"} tone="onTeam" numberOfLines={2}>
                {title}
              </Text>
            </FadeIn>
          ) : null}
        </YStack>
        {action}
      </XStack>
    </YStack>
  );
}

/** The props that every result view passes through to its layout. */
export interface ResultViewProps extends ViewStateProps {
  /** A short name for the top bar, shown once the headline has scrolled away. */
  title?: string;
  /** Buttons with `fill`, laid out in a row at the bottom. */
  actions: ReactNode;
}

interface ResultLayoutProps extends ResultHeroProps, ResultViewProps {
  headerAction?: ReactNode;
  children: ReactNode;
}

export function ResultLayout({
  teamColor,
  eyebrow,
  headline,
  filterLabels,
  title,
  headerAction,
  actions,
  children,
  ...viewStateProps
}: ResultLayoutProps) {
  const { sectionState, scrollViewRef, restoreScroll, recordScroll } = useViewState(viewStateProps);
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  const insets = useSafeAreaInsets();
  const backgroundColor = getTeamBackground(teamColor);

  function handleScroll({
    nativeEvent: { contentOffset },
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    recordScroll(contentOffset.y);
    setIsTitleVisible(contentOffset.y > TITLE_SCROLL_THRESHOLD);
  }

  return (
    <YStack flex={1} backgroundColor="$background">
      <ResultBar
        backgroundColor={backgroundColor}
        title={isTitleVisible ? title : undefined}
        action={headerAction}
      />
      <ScrollView
        ref={scrollViewRef}
        testID="result-scroll-view"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={restoreScroll}
        onContentSizeChange={restoreScroll}
      >
        <YStack
          position="absolute"
          top={-OVERSCROLL_HEIGHT}
          width="100%"
          height={OVERSCROLL_HEIGHT}
          backgroundColor={backgroundColor}
        />
        <ResultHero
          teamColor={teamColor}
          eyebrow={eyebrow}
          headline={headline}
          filterLabels={filterLabels}
        />
        <YStack gap="$md" paddingHorizontal="$lg" paddingTop="$md" paddingBottom="$lg">
          <SectionContext value={sectionState}>{children}</SectionContext>
        </YStack>
      </ScrollView>
      <OfflineBanner />
      {actions ? (
        <ActionBar>
          <XStack gap="$sm">{actions}</XStack>
        </ActionBar>
      ) : (
        <YStack height={insets.bottom} />
      )}
    </YStack>
  );
}

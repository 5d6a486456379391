import { useEffect, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { FormScoreBadge } from "@/components/entry/editor/FormScoreBadge";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { AppText } from "@/components/ui/AppText";
import { useEntryValues } from "@/hooks/entry/use-entry-form";
import {
  useGlassActions,
  type GlassSelection,
} from "@/hooks/entry/use-glass-actions";
import { createStylesHook, useThemeTokens } from "@/hooks/use-theme-tokens";
import { layout } from "@/styles/layout";
import { RADIUS, SPACING } from "@/styles/tokens";
import { GLASS_BUTTON_WIDTH, GlassButton } from "./GlassButton";

function getItemLayout(_positions: unknown, index: number) {
  return {
    index,
    length: GLASS_BUTTON_WIDTH,
    offset: index * GLASS_BUTTON_WIDTH,
  };
}

type GlassSelectorProps = {
  selectedIndex: number;
  onSelect: (selection: GlassSelection) => void;
};

/** Always in view during a flight: the glass numbers with their scores, Add drink, and the overall score. */
export function GlassSelector({ selectedIndex, onSelect }: GlassSelectorProps) {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const { selectGlass, addGlass } = useGlassActions(selectedIndex, onSelect);
  const positions = useEntryValues(({ flightItems }) =>
    flightItems.map(({ position }) => position),
  );
  const listRef = useRef<FlatList<number>>(null);
  const [listWidth, setListWidth] = useState(Infinity);
  const [scrollOffset, setScrollOffset] = useState(0);
  const maxOffset = positions.length * GLASS_BUTTON_WIDTH - listWidth;

  // Centers the selected glass, so that both of its neighbors are in view.
  useEffect(() => {
    const offset = Math.min(
      maxOffset,
      (selectedIndex + 0.5) * GLASS_BUTTON_WIDTH - listWidth / 2,
    );
    if (maxOffset > 0)
      listRef.current?.scrollToOffset({
        offset: Math.max(0, offset),
        animated: false,
      });
  }, [listWidth, maxOffset, selectedIndex]);

  return (
    <View role="group" aria-label="Glasses" style={styles.bar}>
      <View testID="earlier-glasses" style={styles.overflowMark}>
        {scrollOffset > 1 && (
          <AppIcon
            name="chevron-left"
            size={16}
            color={colors.onSurfaceVariant}
          />
        )}
      </View>
      <FlatList
        ref={listRef}
        horizontal
        data={positions}
        keyExtractor={String}
        getItemLayout={getItemLayout}
        initialNumToRender={7}
        windowSize={1.2}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) =>
          setScrollOffset(nativeEvent.contentOffset.x)
        }
        renderItem={({ item, index }) => (
          <GlassButton
            index={index}
            position={item}
            isSelected={index === selectedIndex}
            onPress={() => selectGlass(index)}
          />
        )}
        style={layout.fill}
      />
      <View testID="later-glasses" style={styles.overflowMark}>
        {scrollOffset < maxOffset - 1 && (
          <AppIcon
            name="chevron-right"
            size={16}
            color={colors.onSurfaceVariant}
          />
        )}
      </View>
      <AppPressable onPress={addGlass} style={styles.addButton}>
        <AppIcon name="plus" size={22} color={colors.primary} />
        <AppText
          variant="labelSmall"
          allowFontScaling={false}
          style={styles.addLabel}
        >
          Add drink
        </AppText>
      </AppPressable>
      <FormScoreBadge diameter={40} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 3,
    paddingRight: 6,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  overflowMark: { width: 10, alignItems: "center" },
  addButton: {
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    marginRight: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceVariant,
  },
  addLabel: { letterSpacing: 0, color: colors.primary },
}));

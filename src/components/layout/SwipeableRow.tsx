import { useRecyclingState } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/tokens";

type SwipeableRowProps = {
  record: { id: string; name: string };
  onEdit: () => void;
  onDelete: () => void;
  /** isSwiped lets the row ignore the press that ends a swipe. */
  renderRow: (isSwiped: boolean) => ReactNode;
};

type SwipeableRef = RefObject<SwipeableMethods | null>;

let swipedRowRef: SwipeableRef | undefined;

function replaceSwipedRow(rowRef: SwipeableRef) {
  if (swipedRowRef !== rowRef) swipedRowRef?.current?.close();
  swipedRowRef = rowRef;
}

/** A list row that reveals Edit and Delete when swiped left. One row is open at a time. */
export function SwipeableRow({
  record,
  onEdit,
  onDelete,
  renderRow,
}: SwipeableRowProps) {
  const { colors } = useThemeTokens();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [record.id]);

  // FlashList reuses this component for other records.
  useEffect(() => swipeableRef.current?.reset(), [record.id]);

  function handleOpenStart() {
    replaceSwipedRow(swipeableRef);
    setIsSwiped(true);
  }

  function runAction(onPress: () => void) {
    swipeableRef.current?.close();
    onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleOpenStart}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isSwiped && (
            <>
              <AppIconButton
                icon="pencil-outline"
                label={`Edit ${record.name}`}
                style={{ backgroundColor: colors.primary }}
                iconColor={colors.onPrimary}
                onPress={() => runAction(onEdit)}
              />
              <AppIconButton
                icon="trash-can-outline"
                label={`Delete ${record.name}`}
                style={{ backgroundColor: colors.error }}
                iconColor={colors.onError}
                onPress={() => runAction(onDelete)}
              />
            </>
          )}
        </View>
      )}
    >
      {renderRow(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: {
    width: 2 * MIN_TOUCH_SIZE + 3 * SPACING.md,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
  },
});

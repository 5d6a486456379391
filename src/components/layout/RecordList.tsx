import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

// The last row scrolls clear of the add button.
const BOTTOM_PADDING = 88;
// By default FlashList would insert a new first row above the viewport.
const VISIBLE_POSITION = { disabled: true };

type RecordListProps<Item> = FlashListProps<Item> & {
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: unknown;
  /** The list scrolls to this record when the id changes. */
  revealedId?: string | null;
};

function getRecordId({ id }: { id: string }) {
  return id;
}

function BottomSpacer() {
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return (
    <View
      testID="list-bottom-spacer"
      style={{ height: Math.max(BOTTOM_PADDING, keyboardHeight) }}
    />
  );
}

export function RecordList<Item extends { id: string }>({
  data,
  scrollResetKey,
  revealedId,
  ...props
}: RecordListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const appliedKeyRef = useRef(scrollResetKey);
  const appliedIdRef = useRef(revealedId);
  const revealedIndex =
    revealedId && data ? data.findIndex(({ id }) => id === revealedId) : -1;

  // A list on a hidden screen ignores scroll commands, so they wait for focus.
  useFocusEffect(
    useCallback(() => {
      if (appliedIdRef.current !== revealedId && revealedIndex >= 0)
        void listRef.current?.scrollToIndex({
          index: revealedIndex,
          viewPosition: 0.5,
        });
      else if (
        appliedKeyRef.current !== scrollResetKey &&
        listRef.current?.getAbsoluteLastScrollOffset()
      )
        listRef.current?.scrollToTop({ animated: false });
      appliedKeyRef.current = scrollResetKey;
      appliedIdRef.current = revealedId;
    }, [revealedId, revealedIndex, scrollResetKey]),
  );

  return (
    <FlashList
      ref={listRef}
      data={data}
      keyExtractor={getRecordId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_POSITION}
      ListFooterComponent={BottomSpacer}
      {...props}
    />
  );
}

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { StyleSheet } from "react-native";

// The last row scrolls clear of the add button.
const BOTTOM_PADDING = 88;
// By default FlashList would insert a new first row above the viewport.
const VISIBLE_POSITION = { disabled: true };

type RecordListProps<Item> = FlashListProps<Item> & {
  /** The list scrolls to the top when this changes. */
  scrollResetKey?: unknown;
};

function getRecordId({ id }: { id: string }) {
  return id;
}

export function RecordList<Item extends { id: string }>({
  scrollResetKey,
  ...props
}: RecordListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  const appliedKeyRef = useRef(scrollResetKey);

  // A list on a hidden screen ignores scroll commands, so the reset waits for focus.
  useFocusEffect(
    useCallback(() => {
      if (appliedKeyRef.current === scrollResetKey) return;
      appliedKeyRef.current = scrollResetKey;
      listRef.current?.scrollToTop({ animated: false });
    }, [scrollResetKey]),
  );

  return (
    <FlashList
      ref={listRef}
      keyExtractor={getRecordId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_POSITION}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_PADDING },
});

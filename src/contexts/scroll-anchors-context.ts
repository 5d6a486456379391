import { createContext, useState } from "react";
import type { ScrollView, View } from "react-native";
import { SPACING } from "@/styles/tokens";
import { useRequiredContext } from "./use-required-context";

// An anchor this close to the top is in view from offset 0, even above the keyboard.
const TOP_REGION_HEIGHT = 180;

function createScrollAnchors() {
  const anchorsByName = new Map<string, View>();
  let scrollView: ScrollView | null = null;
  let contentView: View | null = null;

  return {
    setScrollView: (view: ScrollView | null) => void (scrollView = view),
    setContentView: (view: View | null) => void (contentView = view),
    /** Returns the function that removes the anchor. */
    addAnchor(name: string, view: View) {
      anchorsByName.set(name, view);
      return () => void anchorsByName.delete(name);
    },
    scrollToTop: () => scrollView?.scrollTo({ y: 0, animated: false }),
    scrollToAnchor(name: string) {
      if (!contentView) return;
      anchorsByName.get(name)?.measureLayout(contentView, (_x, y) =>
        scrollView?.scrollTo({
          y: y < TOP_REGION_HEIGHT ? 0 : y - SPACING.md,
        }),
      );
    },
  };
}

export type ScrollAnchors = ReturnType<typeof createScrollAnchors>;

export const ScrollAnchorsContext = createContext<ScrollAnchors | null>(null);

/** The named positions of one form's scroll view. A field's anchor is named by its path. */
export function useScrollAnchors(): ScrollAnchors {
  return useState(createScrollAnchors)[0];
}

/** The ref of a view that the enclosing form can scroll to by name. */
export function useAnchorRef(name: string) {
  const { addAnchor } = useRequiredContext(
    ScrollAnchorsContext,
    "ScrollAnchorsContext",
  );
  return (view: View | null) => (view ? addAnchor(name, view) : undefined);
}

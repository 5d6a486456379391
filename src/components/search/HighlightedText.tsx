import { Fragment } from "react";
import { Text } from "react-native";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import type { MatchedText } from "@/lib/search/text-ranges";

/** Inline content for a parent Text. */
export function HighlightedText({ text, ranges }: MatchedText) {
  const styles = useStyles();
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="search-highlight" style={styles.highlight}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  highlight: {
    fontWeight: "700",
    color: colors.onHighlight,
    backgroundColor: colors.highlight,
  },
}));

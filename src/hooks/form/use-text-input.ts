import { useId, useRef, useState, type RefObject } from "react";
import type { TextInput, TextInputProps } from "react-native";
import { tapFilter } from "@/lib/tap-filter";
import { formatNumber } from "@/lib/text";

// A focus event later than this does not result from the dropped tap.
const MAX_FOCUS_DELAY_MS = 600;

let focusedInput: TextInput | null = null;

function setFocusedInput(input: TextInput | null) {
  focusedInput = input;
}

type TextInputOptions = Pick<TextInputProps, "value" | "onChangeText"> & {
  /** An edit that takes the text past this many code units is refused. */
  maxEditLength: number;
  inputRef?: RefObject<TextInput | null>;
};

/**
 * What every text input shares: the refusal of an oversized edit, and tapFilter. The
 * system focuses a tapped input by itself, so after a dropped tap the focus is moved back.
 */
export function useTextInput({
  value = "",
  onChangeText,
  maxEditLength,
  inputRef,
}: TextInputOptions) {
  const id = useId();
  const ownRef = useRef<TextInput>(null);
  const droppedTapRef = useRef<{
    timeMs: number;
    previousInput: TextInput | null;
  }>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [refusedValue, setRefusedValue] = useState<string>();
  const ref = inputRef ?? ownRef;

  function handleTouchStart() {
    droppedTapRef.current = tapFilter.acceptTap(id)
      ? null
      : { timeMs: Date.now(), previousInput: focusedInput };
    return false;
  }

  function handleFocus() {
    const droppedTap = droppedTapRef.current;
    droppedTapRef.current = null;
    setIsFocused(true);
    setFocusedInput(ref.current);
    if (!droppedTap || Date.now() - droppedTap.timeMs > MAX_FOCUS_DELAY_MS)
      return;
    ref.current?.blur();
    droppedTap.previousInput?.focus();
  }

  function handleBlur() {
    setIsFocused(false);
    if (focusedInput === ref.current) setFocusedInput(null);
  }

  function handleChangeText(text: string) {
    const isRefused = text.length > Math.max(maxEditLength, value.length);
    setRefusedValue(isRefused ? value : undefined);
    if (!isRefused) onChangeText?.(text);
  }

  return {
    isFocused,
    refusalMessage:
      refusedValue === value
        ? `That text wasn’t added: it goes past ${formatNumber(maxEditLength)} characters.`
        : undefined,
    containerProps: { onStartShouldSetResponderCapture: handleTouchStart },
    inputProps: {
      ref,
      value,
      onFocus: handleFocus,
      onBlur: handleBlur,
      onChangeText: handleChangeText,
    },
  };
}

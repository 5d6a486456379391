import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type PropsWithChildren } from "react";
import { useAppDispatch } from "@/hooks/use-store";
import {
  completeJournalLoad,
  loadJournal,
  type LoadFailure,
  type LoadResult,
} from "@/store/journal/load-thunks";
import { SERIF_FONT_FAMILY } from "@/styles/tokens";
import { FailureScreen } from "./FailureScreen";

const FONT_FILES = {
  [SERIF_FONT_FAMILY]: Fraunces_600SemiBold,
  ...MaterialCommunityIcons.font,
};

const FAILURE_MESSAGES: Record<LoadFailure["reason"], string> = {
  "newer-schema":
    "It was saved by a newer version of Palatebook. Update the app to open it. Nothing has been changed.",
  unreadable:
    "Its file is damaged or can’t be read right now. Nothing has been changed or deleted.",
};

/** Keeps the splash screen up until the journal and the fonts have loaded. */
export function LaunchGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [result, setResult] = useState<LoadResult | null>(null);
  const isSettled = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (result === null) void dispatch(loadJournal()).then(setResult);
  }, [dispatch, result]);

  useEffect(() => {
    if (!isSettled || !result.ok) return;
    void dispatch(completeJournalLoad()).then(
      (finalResult) => finalResult.ok || setResult(finalResult),
    );
  }, [dispatch, isSettled, result]);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (result.ok) return children;
  return (
    <FailureScreen
      title="Couldn’t open your journal"
      message={FAILURE_MESSAGES[result.reason]}
      detail={result.detail}
      onRetry={() => setResult(null)}
    />
  );
}

import { useIsFocused } from "expo-router";
import { useDispatch, useSelector, useStore } from "react-redux";
import type { AppStore } from "@/store/app-runtime";
import type { RootState } from "@/store/root-reducer";

export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** useAppSelector that keeps its value while the screen is covered, so a covered screen does not render. */
export function useFocusedSelector<Selected>(
  selectValue: (state: RootState) => Selected,
): Selected {
  const isFocused = useIsFocused();
  return useAppSelector(
    selectValue,
    (left, right) => !isFocused || left === right,
  );
}

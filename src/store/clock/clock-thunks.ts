import type { AppThunk } from "@/store/thunk-context";
import { clockRead } from "./clock-slice";

export function readClock(): AppThunk<Date> {
  return (dispatch, _getState, { getCurrentTime }) => {
    const currentTime = getCurrentTime();
    dispatch(clockRead(currentTime.getTime()));
    return currentTime;
  };
}

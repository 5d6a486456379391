import { clsx } from "clsx";
import { NoticeBanner } from "@/components/ui/NoticeBanner";
import { useAppSelector } from "@/hooks/use-store";
import { FREE_ENTRY_LIMIT } from "@/lib/entitlement";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";

export function ExampleNotice() {
  const isPro = useAppSelector(selectIsPro);
  return (
    <NoticeBanner
      icon="information-outline"
      message={clsx(
        "Saving a change makes this example your own entry.",
        !isPro &&
          `It then counts toward the free limit of ${FREE_ENTRY_LIMIT}.`,
      )}
    />
  );
}

import { useState, type ReactNode } from "react";
import { ConfirmationDialog } from "@/components/layout/ConfirmationDialog";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { AppIconButton } from "@/components/ui/AppIconButton";
import { useAppSelector } from "@/hooks/use-store";
import type { PaywallReason } from "@/lib/entitlement";
import { selectIsPro } from "@/store/entitlement/entitlement-selectors";
import { FreeTierBanner } from "./FreeTierBanner";

type ProDetailScreenProps = {
  title: string;
  paywallReason: PaywallReason;
  editLabel: string;
  onEdit: () => void;
  deleteTitle: string;
  deleteMessage: string;
  onDelete: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

/** The screen of a bottle or a collection, which is read-only without Pro. */
export function ProDetailScreen({
  title,
  paywallReason,
  editLabel,
  onEdit,
  deleteTitle,
  deleteMessage,
  onDelete,
  footer,
  children,
}: ProDetailScreenProps) {
  const isPro = useAppSelector(selectIsPro);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  return (
    <ScreenLayout
      title={title}
      hasBackButton
      footer={footer}
      actions={
        isPro && (
          <>
            <AppIconButton
              icon="trash-can-outline"
              label="Delete"
              onPress={() => setIsConfirmingDelete(true)}
            />
            <AppIconButton
              icon="pencil-outline"
              label={editLabel}
              onPress={onEdit}
            />
          </>
        )
      }
    >
      <FreeTierBanner reason={paywallReason} />
      {children}
      {isConfirmingDelete && (
        <ConfirmationDialog
          title={deleteTitle}
          message={deleteMessage}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </ScreenLayout>
  );
}

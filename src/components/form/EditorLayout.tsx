import type { ReactNode } from "react";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { AppButton } from "@/components/ui/AppButton";
import { navigateBack } from "@/hooks/navigate-back";
import { layout } from "@/styles/layout";

type EditorLayoutProps = {
  title: string;
  isSaving: boolean;
  onSave: () => void;
  secondaryAction?: { label: string; onPress: () => void };
  children: ReactNode;
};

/** Cancel in the appbar, and Save in the footer. */
export function EditorLayout({
  title,
  isSaving,
  onSave,
  secondaryAction,
  children,
}: EditorLayoutProps) {
  return (
    <ScreenLayout
      isForm
      title={title}
      actions={<AppButton onPress={navigateBack}>Cancel</AppButton>}
      footer={
        <>
          {secondaryAction && (
            <AppButton
              mode="outlined"
              disabled={isSaving}
              onPress={secondaryAction.onPress}
              style={layout.grow}
            >
              {secondaryAction.label}
            </AppButton>
          )}
          <AppButton
            mode="contained"
            disabled={isSaving}
            onPress={onSave}
            style={layout.grow}
          >
            Save
          </AppButton>
        </>
      }
    >
      {children}
    </ScreenLayout>
  );
}

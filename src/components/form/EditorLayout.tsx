import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { AppButton } from "@/components/ui/AppButton";
import { navigateBack } from "@/hooks/navigate-back";

type EditorLayoutProps = {
  title: string;
  isSaving: boolean;
  onSave: () => void;
  secondaryButton?: ReactNode;
  toolbar?: ReactNode;
  children: ReactNode;
};

/** Cancel in the appbar, and Save in the footer. */
export function EditorLayout({
  title,
  isSaving,
  onSave,
  secondaryButton,
  toolbar,
  children,
}: EditorLayoutProps) {
  return (
    <ScreenLayout
      title={title}
      actions={<AppButton onPress={navigateBack}>Cancel</AppButton>}
      isForm
      footer={
        <>
          {secondaryButton && (
            <View style={styles.button}>{secondaryButton}</View>
          )}
          <AppButton
            mode="contained"
            disabled={isSaving}
            onPress={onSave}
            style={styles.button}
          >
            Save
          </AppButton>
        </>
      }
    >
      {children}
      {toolbar}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

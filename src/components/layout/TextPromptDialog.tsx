import { useState } from "react";
import { AppButton } from "@/components/ui/AppButton";
import { MutedText } from "@/components/ui/AppText";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { AppDialog } from "./AppDialog";
import { DialogButtons } from "./DialogButtons";

type PromptFormProps = Pick<TextFieldProps, "label" | "autoCapitalize"> & {
  message?: string;
  initialText?: string;
  submitLabel: string;
  isDestructive?: boolean;
  canSubmit?: (text: string) => boolean;
  /** The dialog closes on success; a failure's message shows under the field. */
  onSubmit: (
    text: string,
  ) => Promise<{ ok: true } | { ok: false; message: string }>;
  onClose: () => void;
};

// The text is state inside the Portal, whose children receive new props one commit late.
function PromptForm({
  message,
  initialText = "",
  submitLabel,
  isDestructive,
  canSubmit,
  onSubmit,
  onClose,
  ...fieldProps
}: PromptFormProps) {
  const [text, setText] = useState(initialText);
  const [failure, setFailure] = useState<{ text: string; message: string }>();
  const { isRunning, runTask } = useExclusiveTask();
  const isSubmittable = canSubmit?.(text) ?? true;

  function submitText() {
    if (!isSubmittable) return;
    void runTask(async () => {
      const result = await onSubmit(text);
      if (result.ok) onClose();
      else setFailure({ text, message: result.message });
    });
  }

  return (
    <>
      {message !== undefined && <MutedText>{message}</MutedText>}
      <TextField
        {...fieldProps}
        autoFocus
        autoCorrect={false}
        submitBehavior="submit"
        value={text}
        error={failure?.text === text ? failure.message : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <DialogButtons>
        <AppButton onPress={onClose}>Cancel</AppButton>
        <AppButton
          isDestructive={isDestructive}
          disabled={isRunning || !isSubmittable}
          onPress={submitText}
        >
          {submitLabel}
        </AppButton>
      </DialogButtons>
    </>
  );
}

export function TextPromptDialog({
  title,
  ...props
}: PromptFormProps & { title: string }) {
  return (
    <AppDialog title={title} hasTextField onDismiss={props.onClose}>
      <PromptForm {...props} />
    </AppDialog>
  );
}

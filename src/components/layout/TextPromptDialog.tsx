import { useState } from "react";
import { AppButton } from "@/components/ui/AppButton";
import { MutedText } from "@/components/ui/AppText";
import { BusyIndicator } from "@/components/ui/BusyIndicator";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import type { WriteResult } from "@/store/write-result";
import { AppDialog } from "./AppDialog";
import { DialogBody } from "./DialogBody";
import { DialogButtons } from "./DialogButtons";

type TextPromptDialogProps = Pick<
  TextFieldProps,
  "label" | "autoCapitalize"
> & {
  title: string;
  message?: string;
  initialText?: string;
  submitLabel: string;
  /** Shown with a spinner while onSubmit runs. */
  progressLabel?: string;
  isDestructive?: boolean;
  canSubmit?: (text: string) => boolean;
  /** The dialog closes on success; a failure's message shows under the field. */
  onSubmit: (text: string) => Promise<WriteResult>;
  onClose: () => void;
};

type PromptFormProps = Omit<TextPromptDialogProps, "title"> &
  ReturnType<typeof useExclusiveTask>;

// The text is state inside the Portal, whose children receive new props one commit late.
function PromptForm({
  message,
  initialText = "",
  submitLabel,
  progressLabel,
  isDestructive,
  canSubmit,
  onSubmit,
  onClose,
  isRunning,
  runTask,
  ...fieldProps
}: PromptFormProps) {
  const [text, setText] = useState(initialText);
  const [failure, setFailure] = useState<{ text: string; message: string }>();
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
      {message !== undefined && (
        <DialogBody>
          <MutedText>{message}</MutedText>
        </DialogBody>
      )}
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
      {isRunning && progressLabel !== undefined && (
        <BusyIndicator label={progressLabel} />
      )}
      <DialogButtons>
        <AppButton disabled={isRunning} onPress={onClose}>
          Cancel
        </AppButton>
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

/** It cannot be dismissed while onSubmit runs, because that would not stop the write. */
export function TextPromptDialog({ title, ...props }: TextPromptDialogProps) {
  const task = useExclusiveTask();

  return (
    <AppDialog
      title={title}
      hasTextField
      onDismiss={task.isRunning ? undefined : props.onClose}
    >
      <PromptForm {...props} {...task} />
    </AppDialog>
  );
}

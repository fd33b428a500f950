import { zodResolver } from '@hookform/resolvers/zod';
import { TEXT_LIMITS } from '@porchling/functions/domain/limits';
import { REPORT_REASON_LABELS, reportSchema } from '@porchling/functions/domain/reportSchema';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SIZES } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/useAvailability';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useCreateReport } from '../../hooks/useReports';
import { getTextDraft, saveTextDraft } from '../../stores/textDraftStore';
import { setSubmissionError } from '../../utils/formErrors';
import { showToast } from '../../utils/toasts';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { Banner, ErrorBanner } from '../feedback/Banner';
import { CheckRow } from '../forms/CheckRow';
import { FieldError, FieldFrame } from '../forms/FieldFrame';
import { FormTextField } from '../forms/FormTextField';

function ReasonField({ control }) {
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <FieldFrame label="What’s wrong?">
      <FieldError message={fieldState.error?.message} />
      <View role="radiogroup" aria-label="Reason">
        {Object.entries(REPORT_REASON_LABELS).map(([reason, label]) => (
          <CheckRow
            key={reason}
            role="radio"
            label={label}
            isChecked={field.value === reason}
            onChange={() => field.onChange(reason)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** `target` comes from `openReportSheet`. */
export function ReportForm({ target, onSent }) {
  const { reportId, targetType, targetId, threadId, firstName, onBlocked } = target;
  const draftKey = `report.${targetId}`;
  const offlineReason = useOfflineReason();
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  // The reasons are hidden while typing, so that the button stays above the keyboard.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: {
      reportId,
      targetType,
      targetId,
      threadId,
      reason: null,
      comment: getTextDraft(draftKey),
      shouldBlock: false,
    },
  });
  const { errors } = form.formState;
  const { field: blockField } = useController({ control: form.control, name: 'shouldBlock' });
  const { mutate, isPending } = useCreateReport({
    shouldBlock: blockField.value,
    onSuccess(result, { shouldBlock }) {
      saveTextDraft(draftKey, '');
      showToast(
        shouldBlock
          ? `Report sent, and ${firstName} is blocked`
          : 'Report sent. Thank you for telling us.',
      );
    },
  });

  function sendReport(report) {
    mutate(report, {
      onError: (error) => setSubmissionError(form, error),
      onSuccess() {
        onSent();
        if (report.shouldBlock) onBlocked?.();
      },
    });
  }

  return (
    <Column gap="sm">
      {!isKeyboardVisible && <ReasonField control={form.control} />}
      <FormTextField
        control={form.control}
        name="comment"
        label="Comment"
        isOptional
        multiline
        placeholder="Tell us what happened"
        autoComplete="off"
        characterLimit={TEXT_LIMITS.reportComment.max}
        onChangeText={(text) => saveTextDraft(draftKey, text)}
        inputStyle={isShortWindow && styles.compactComment}
      />
      <CheckRow
        label={`Also block ${firstName}`}
        isChecked={blockField.value}
        onChange={blockField.onChange}
      />
      {blockField.value && (
        <Banner
          icon="ban-outline"
          message="Any requests, pickups and chats between you will end."
        />
      )}
      {offlineReason && <Banner icon="cloud-offline-outline" message={offlineReason} />}
      {/* With large text, the error beside the reasons is a screen away from the button. */}
      {isLargeText && errors.reason && (
        <Banner icon="alert-circle" tone="danger" message={errors.reason.message} />
      )}
      <ErrorBanner message={errors.root?.message} />
      <Button
        label="Send report"
        disabledReason={offlineReason}
        isBusy={isPending}
        onPress={form.handleSubmit(sendReport, () => Keyboard.dismiss())}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  compactComment: { minHeight: SIZES.field },
});

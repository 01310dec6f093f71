import { useFormikContext } from 'formik';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { type DiscardGuard } from '../../hooks/common/useDiscardGuard';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { spacing } from '../../theme';
import { AppText, Button, Screen, ScreenHeader } from '../common';
import { DiscardSheet } from '../shell/DiscardSheet';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ReadOnlyBanner } from './ReadOnlyBanner';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isSaving: boolean;
  guard: DiscardGuard;
  /** The result of a failed save. It stands above the button until a value changes. */
  errorBanner: ReactNode;
  /** Called before the form is validated and submitted. */
  onSubmitPress?: () => void;
  children: ReactNode;
}

/** The frame of a fleet form. It must be inside a `FormikProvider`. */
export function FormScreen({
  title,
  subtitle,
  submitLabel,
  isSaving,
  guard,
  errorBanner,
  onSubmitPress,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEditFleet();
  const { values, submitForm, submitCount, isValid } = useFormikContext();
  const [submittedValues, setSubmittedValues] = useState<unknown>(null);

  function submit(): void {
    Keyboard.dismiss();
    setSubmittedValues(values);
    onSubmitPress?.();
    void submitForm();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      contentStyle={styles.content}
      footer={
        <>
          <OfflineBanner text={t('fleet.needsConnection')} />
          {values === submittedValues && errorBanner}
          {submitCount > 0 && !isValid && (
            <AppText variant="secondary" color="danger" align="center">
              {t('fleet.validation.checkFields')}
            </AppText>
          )}
          <Button label={submitLabel} isLoading={isSaving} disabled={!canEdit} onPress={submit} />
        </>
      }
    >
      <ReadOnlyBanner />
      {children}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });

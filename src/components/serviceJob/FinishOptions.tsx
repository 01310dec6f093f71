import { LANGUAGES, type Language } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { Button, ButtonRow, Field, ListRow, SegmentedControl } from '../common';
import { SignatureImage, SignaturePad } from './SignaturePad';

interface FinishOptionsProps {
  reportLanguage: Language;
  signature: string;
  disabled: boolean;
  onLanguageChange: (language: Language) => void;
  onSign: () => void;
}

/** The report's language and its signature. */
export function FinishOptions({
  reportLanguage,
  signature,
  disabled,
  onLanguageChange,
  onSign,
}: FinishOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('serviceJob.finish.language')}>
        <SegmentedControl
          segmentRole="radio"
          accessibilityLabel={t('serviceJob.finish.language')}
          options={LANGUAGES.map((value) => ({
            value,
            label: t(`serviceJob.finish.languageOption.${value}`),
          }))}
          value={reportLanguage}
          disabled={disabled}
          onChange={onLanguageChange}
        />
      </Field>
      {signature === '' ? (
        <Button
          compact
          variant="tonal"
          icon="create-outline"
          label={t('serviceJob.finish.addSignature')}
          disabled={disabled}
          onPress={onSign}
        />
      ) : (
        <ListRow
          title={t('serviceJob.finish.signed')}
          leading={<SignatureImage path={signature} style={styles.preview} />}
          disabled={disabled}
          onPress={onSign}
        />
      )}
    </>
  );
}

interface SignatureStepProps {
  signature: string;
  onChange: (signature: string) => void;
  onDone: () => void;
}

export function SignatureStep({ signature, onChange, onDone }: SignatureStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SignaturePad path={signature} onChange={onChange} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('ui.clear')}
          disabled={signature === ''}
          onPress={() => onChange('')}
        />
        <Button label={t('ui.done')} onPress={onDone} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ preview: { height: sizes.touchTarget } });

import { useNavigation } from '@react-navigation/native';
import {
  findFaultCodeHints,
  findSymptomGuides,
  formatFaultCode,
  getFaultCodeKey,
  parseFaultCodes,
  type FaultCodeHint,
} from '@rigwright/domain';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useIsOnline } from '../../../context/ConnectivityContext';
import { useLanguage } from '../../../hooks/common/useLanguage';
import { spacing } from '../../../theme';
import { Banner, Button } from '../../common';
import { CatalogRow } from '../advice/CatalogRow';
import { FaultCodeRow } from '../advice/FaultCodeRow';

interface ComposerSuggestionsProps {
  text: string;
  onChangeText: (text: string) => void;
}

const MAX_ROW_COUNT = 20;
const MAX_WINDOW_HEIGHT_RATIO = 0.18;

/** Decodes codes as they are typed. Offline, where nothing can be sent, it also offers a symptom guide. */
export function ComposerSuggestions({ text, onChangeText }: ComposerSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;

  const codes = useMemo(() => parseFaultCodes(text).slice(0, MAX_ROW_COUNT), [text]);
  const hints = useMemo(() => findFaultCodeHints(text).slice(0, MAX_ROW_COUNT), [text]);
  const deferredText = useDeferredValue(text);
  const [guide] = useMemo(
    () => (isOnline ? [] : findSymptomGuides(deferredText, language)),
    [deferredText, isOnline, language],
  );
  if (codes.length + hints.length === 0 && guide === undefined) return null;

  function renderHint(hint: FaultCodeHint): ReactElement {
    if (hint.kind !== 'ambiguous') {
      const textKey =
        hint.kind === 'spn-out-of-range' ? 'chat.composer.spnOutOfRange' : 'chat.composer.fmiOutOfRange';
      return <Banner key={hint.start} tone="caution" text={t(textKey, { value: hint.value })} />;
    }
    const code = formatFaultCode(hint.code);
    return (
      <Button
        compact
        key={hint.start}
        variant="tonal"
        icon="checkmark"
        label={t('chat.composer.confirmCode', { code })}
        onPress={() => onChangeText(text.slice(0, hint.start) + code + text.slice(hint.end))}
      />
    );
  }

  return (
    <ScrollView
      style={[styles.list, { maxHeight }]}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {hints.map(renderHint)}
      {codes.map((code) => (
        <FaultCodeRow key={getFaultCodeKey(code)} code={code} />
      ))}
      {guide && (
        <CatalogRow
          label={t('chat.composer.guide')}
          text={guide.title}
          severity={guide.severity}
          onPress={() => navigation.navigate('SymptomGuide', { guide })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A ScrollView grows by default, and Yoga would extend the footer to `maxHeight` for a single row.
  list: { flexGrow: 0 },
  content: { gap: spacing.sm },
});

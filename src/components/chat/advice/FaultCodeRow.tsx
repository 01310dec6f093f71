import { useNavigation } from '@react-navigation/native';
import { formatFaultCode, type FaultCode, type Severity } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../../hooks/common/useLanguage';
import { CatalogRow } from './CatalogRow';
import { summarizeFaultCode } from './summarizeFaultCode';

interface FaultCodeRowProps {
  code: FaultCode;
  /** A severity that the card already shows, and that the row therefore omits. */
  cardSeverity?: Severity | null;
}

/** A decoded code with its own severity. It opens the code's explanation. */
export function FaultCodeRow({ code, cardSeverity }: FaultCodeRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, severity } = summarizeFaultCode(code, useLanguage(), t);
  return (
    <CatalogRow
      label={formatFaultCode(code)}
      text={text}
      severity={severity === cardSeverity ? null : severity}
      onPress={() => navigation.navigate('FaultCode', { code })}
    />
  );
}

import { getFaultCodeKey, type FaultCode, type Severity } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { Divider } from '../../common';
import { FaultCodeRow } from '../advice/FaultCodeRow';
import { FaultCodeBadge } from '../FaultCodeBadge';

interface AnswerCodesProps {
  codes: FaultCode[];
  cardSeverity: Severity | null;
}

const MAX_ROW_COUNT = 4;

/** Decodes the first codes and lists the rest as badges, so that the cause stays near the top. */
export function AnswerCodes({ codes, cardSeverity }: AnswerCodesProps): ReactElement | null {
  if (codes.length === 0) return null;
  return (
    <>
      {codes.slice(0, MAX_ROW_COUNT).map((code) => (
        <FaultCodeRow
          key={getFaultCodeKey(code)}
          code={code}
          cardSeverity={codes.length === 1 ? cardSeverity : null}
        />
      ))}
      {codes.length > MAX_ROW_COUNT && (
        <View style={styles.badges}>
          {codes.slice(MAX_ROW_COUNT).map((code) => (
            <FaultCodeBadge key={getFaultCodeKey(code)} code={code} />
          ))}
        </View>
      )}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });

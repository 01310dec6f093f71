import { useNavigation } from '@react-navigation/native';
import { formatFaultCode, type FaultCode } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { Badge } from '../common';

/** A code that opens its explanation. Its touch target overlaps the rows around it. */
export function FaultCodeBadge({ code }: { code: FaultCode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = formatFaultCode(code);
  return (
    <Badge
      variant="code"
      label={label}
      accessibilityLabel={t('chat.guide.open', { code: label })}
      onPress={() => navigation.navigate('FaultCode', { code })}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({ badge: { marginVertical: (sizes.badge - sizes.touchTarget) / 2 } });

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes } from '../../theme';
import { type ChoiceProps, filterOptions } from './choice';
import { IconAvatar } from './IconAvatar';
import { ListRow } from './ListRow';
import { NoResultsState } from './NoResultsState';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

interface SelectSheetProps<Value extends string> extends Omit<ChoiceProps<Value>, 'disabled'> {
  visible: boolean;
  title: string;
  onClose: () => void;
}

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

/** A sheet of options that closes on a choice. A long list gets a search field. */
export function SelectSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = filterOptions(options, query);

  return (
    <Sheet {...sheetProps} onDismissed={() => setQuery('')}>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchField value={query} onChangeText={setQuery} placeholder={t('ui.search')} />
      )}
      {query !== '' && matchingOptions.length === 0 && (
        <NoResultsState query={query} onClear={() => setQuery('')} />
      )}
      <View role="radiogroup" aria-label={sheetProps.title}>
        {matchingOptions.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            leading={option.icon && <IconAvatar icon={option.icon} size={sizes.avatarSmall} />}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

import { normalizeSearchText } from '@rigwright/domain';

import { type IconName } from './Icon';

export interface ChoiceOption<Value extends string> {
  value: Value;
  label: string;
  /** Shown by `ChipGroup` and `SelectField`. */
  icon?: IconName;
  /** Shown and searched by `SelectField`. */
  description?: string;
}

/** The props that all single-choice controls share. */
export interface ChoiceProps<Value extends string> {
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Returns the options whose label or description contains `query`, ignoring case and separators. */
export function filterOptions<Value extends string>(
  options: readonly ChoiceOption<Value>[],
  query: string,
): ChoiceOption<Value>[] {
  const normalizedQuery = normalizeSearchText(query);
  return options.filter(({ label, description = '' }) =>
    normalizeSearchText(label + description).includes(normalizedQuery),
  );
}

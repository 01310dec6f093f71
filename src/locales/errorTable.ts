// An alias, because i18next derives nested keys only from types with an implicit index signature.
export type ErrorText = {
  /** What happened. */
  title: string;
  /** What the user can do next. */
  nextStep: string;
};

export type ErrorTable<Code extends string> = Record<Code, ErrorText>;

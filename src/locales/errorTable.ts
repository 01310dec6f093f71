export interface ErrorText {
  /** What happened. */
  title: string;
  /** What the user can do next. */
  nextStep: string;
}

export type ErrorTable<Code extends string> = Record<Code, ErrorText>;

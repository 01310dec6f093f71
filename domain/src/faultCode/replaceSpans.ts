import { type TextSpan } from './matchTypes';

/** Returns `text` with each of `spans` replaced. `spans` must be ordered and must not overlap. */
export function replaceSpans<Span extends TextSpan>(
  text: string,
  spans: readonly Span[],
  getReplacement: (span: Span) => string,
): string {
  let result = '';
  let index = 0;
  for (const span of spans) {
    result += text.slice(index, span.start) + getReplacement(span);
    index = span.end;
  }
  return result + text.slice(index);
}

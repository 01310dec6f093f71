import { screen } from '@testing-library/react-native';

function findTextElements() {
  return screen.root.findAll(({ type }) => type === 'Text' || type === 'TextInput');
}

function isInside(element, container) {
  return element !== null && (element === container || isInside(element.parent, container));
}

/**
 * Runs `action` and returns the text and input elements that rendered meanwhile. React gives an element a new
 * props object each time its component renders.
 */
export async function findRenderedText(action) {
  const previousProps = new Set(findTextElements().map(({ props }) => props));
  await action();
  return findTextElements().filter(({ props }) => !previousProps.has(props));
}

/** Returns the text of each of `elements` that is in none of `containers`. */
export function listTextOutside(elements, containers) {
  return elements
    .filter((element) => !containers.some((container) => isInside(element, container)))
    .map(({ props }) => props.children ?? props.accessibilityLabel);
}

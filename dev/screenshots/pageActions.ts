import { type SceneContext } from './Scene';

/** Presses the last button whose name contains `name`, which is the topmost one. */
export function pressButton({ page }: SceneContext, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export function typeText({ page }: SceneContext, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}

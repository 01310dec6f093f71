import { type Language } from '@rigwright/domain';
import { type TFunction } from 'i18next';
import { type Page } from 'playwright-core';

import { type DEMO_USERS } from '../demoUsers';

export type DemoUserKey = keyof typeof DEMO_USERS;

export interface SceneContext {
  /** The app, just opened, with `Scene.user` signed in. */
  page: Page;
  /** Returns the text of a locale key in the variant's language. */
  t: TFunction;
  language: Language;
  /** Saves `<area>-<scene>.png`, or `<area>-<scene>-<suffix>.png`. */
  capture(suffix?: string): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
}

/** Each file in `scenes/` exports `scenes: Scene[]`. */
export interface Scene {
  name: string;
  /** `null` starts signed out. */
  user: DemoUserKey | null;
  /** Also captures the scene on the small phone and the tablet. */
  isMain?: boolean;
  /** A scene that never calls `capture` is captured when it ends. */
  run(context: SceneContext): Promise<void>;
}

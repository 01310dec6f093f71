import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { type Scene } from './Scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

export interface AreaScene extends Scene {
  area: string;
  /** `<area>-<name>`, the stem of the scene's file names. */
  id: string;
}

async function loadAreaScenes(fileName: string): Promise<AreaScene[]> {
  const area = path.basename(fileName, '.ts');
  const { scenes = [] }: { scenes?: Scene[] } = await import(path.join(SCENES_DIRECTORY, fileName));
  return scenes.map((scene) => ({ ...scene, area, id: `${area}-${scene.name}` }));
}

/** Returns the scenes whose id contains one of `filters`, or every scene if `filters` is empty. */
export async function loadScenes(filters: string[]): Promise<AreaScene[]> {
  const fileNames = (await readdir(SCENES_DIRECTORY)).filter((fileName) => fileName.endsWith('.ts'));
  const allScenes = (await Promise.all(fileNames.map(loadAreaScenes))).flat();
  const scenes = allScenes.filter(
    ({ id }) => filters.length === 0 || filters.some((filter) => id.includes(filter)),
  );
  if (scenes.length === 0) {
    throw new Error(
      `No scene matches "${filters.join(' ')}". Scenes: ${allScenes.map(({ id }) => id).join(', ')}`,
    );
  }
  return scenes;
}

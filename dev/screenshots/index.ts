import { parseArgs } from 'node:util';

import { createI18n } from '../../src/locales/createI18n';
import { startBackend } from '../scripts/backend';
import { resolveFromRoot } from '../scripts/paths';
import { getPortOffset } from '../scripts/portOffset';
import { runScript } from '../scripts/runScript';
import { launchBrowser } from './browser';
import { captureScene, type SceneResult, type VariantRun } from './captureScene';
import { writeContactSheets } from './contactSheets';
import { resetDemoData } from './demoData';
import { loadScenes, type AreaScene } from './loadScenes';
import { selectVariants } from './variants';
import { startWebPreview } from './webPreview';

async function captureVariant(run: VariantRun, scenes: AreaScene[]): Promise<SceneResult[]> {
  const results: SceneResult[] = [];
  for (const scene of scenes) {
    const result = await captureScene(run, scene);
    console.log(`${result.errors.length > 0 ? 'FAIL' : 'ok  '} ${run.variant.name}/${scene.id}`);
    result.errors.forEach((error) => console.error(error));
    results.push(result);
  }
  for (const area of new Set(scenes.map((scene) => scene.area))) {
    const imagePaths = results
      .filter(({ scene }) => scene.area === area)
      .flatMap((result) => result.imagePaths);
    await writeContactSheets(run, area, imagePaths);
  }
  return results;
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { variant: { type: 'string', multiple: true, default: [] } },
    allowPositionals: true,
  });
  const variants = selectVariants(values.variant);
  const scenes = await loadScenes(positionals);
  const portOffset = getPortOffset('screenshots');
  const browser = await launchBrowser();

  console.log('Exporting the app and starting the emulators...');
  const [appUrl, backend] = await Promise.all([startWebPreview(portOffset), startBackend({ portOffset })]);

  const results: SceneResult[] = [];
  for (const variant of variants) {
    const variantScenes = scenes.filter((scene) => scene.isMain || !variant.isMainOnly);
    if (variantScenes.length === 0) continue;
    await resetDemoData(backend, variant.language);
    const run: VariantRun = {
      browser,
      appUrl,
      variant,
      t: createI18n(variant.language).t,
      outputDirectory: resolveFromRoot(`screenshots/${variant.name}`),
      storageStates: new Map(),
    };
    results.push(...(await captureVariant(run, variantScenes)));
  }

  const failureCount = results.filter(({ errors }) => errors.length > 0).length;
  console.log(`${results.length - failureCount} passed, ${failureCount} failed`);
  return failureCount > 0 ? 1 : 0;
});

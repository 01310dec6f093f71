import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORIES = ['domain/src', 'functions/src'].map((path) => join(__dirname, '../..', path));
const DECLARATION_PATTERN = /: Collection<[^=]*> =\s*\{\s*name: '(\w+)'/g;

/** Returns the name of each `Collection` constant in the source, exported or not. */
export function listDeclaredCollections() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((path) => path.endsWith('.ts'))
      .flatMap((path) => [...readFileSync(join(directory, path), 'utf8').matchAll(DECLARATION_PATTERN)])
      .map(([, collectionName]) => collectionName),
  );
}

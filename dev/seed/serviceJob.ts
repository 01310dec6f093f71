import { type SeedContext } from './SeedContext';

export async function seedServiceJob(_context: SeedContext): Promise<void> {}

import { type SeedContext } from './SeedContext';

export async function seedFleet(_context: SeedContext): Promise<void> {}

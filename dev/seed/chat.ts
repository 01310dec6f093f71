import { type SeedContext } from './SeedContext';

export async function seedChat(_context: SeedContext): Promise<void> {}

import { type SeedContext } from './SeedContext';

export async function seedTeam(_context: SeedContext): Promise<void> {}

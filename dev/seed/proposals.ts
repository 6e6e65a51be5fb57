import type {People} from './people';
import type {SeedContext} from './seedContext';

export async function seedProposals(_context: SeedContext, _people: People): Promise<void> {}

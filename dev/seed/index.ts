import {sendDevCommand} from '../devCommands';
import {getFunctionsUrl} from '../environment';
import {createDevDependencies} from '../functions/devDependencies';
import {clearFirestore} from '../stack/emulators';
import {seedCommunity} from './community';
import {seedDinners} from './dinners';
import {seedMealPrep} from './mealPrep';
import {seedMembership} from './membership';
import {seedPantry} from './pantry';
import {seedPeople} from './people';
import {seedProposals} from './proposals';
import {createSeedContext, type SeedContext} from './seedContext';
import {seedThreads} from './threads';

const FEATURE_SEEDS = [seedMembership, seedCommunity, seedProposals, seedMealPrep, seedPantry];

/** Replaces the emulators' data with the sample club. */
export async function seedClub(portOffset: number): Promise<SeedContext> {
    const context = createSeedContext(createDevDependencies(portOffset));
    await sendDevCommand(getFunctionsUrl(portOffset), 'resetClock', {});
    await clearFirestore(portOffset);
    const people = await seedPeople(context);
    await seedDinners(context, people);
    await Promise.all(
        FEATURE_SEEDS.map(seed => seed(context, people).catch(error => console.error(`${seed.name} failed: ${error}`))),
    );
    await seedThreads(context, people).catch(error => console.error(`seedThreads failed: ${error}`));
    return context;
}

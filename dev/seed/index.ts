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

/** Adds the sample club to an empty database. Each step needs the data of the steps before it. */
export async function populateClub(context: SeedContext): Promise<void> {
    const people = await seedPeople(context);
    await seedDinners(context, people);
    await seedPantry(context);
    await Promise.all([seedMembership, seedCommunity, seedProposals, seedMealPrep].map(seed => seed(context, people)));
    await seedThreads(context, people);
}

/** Replaces the emulators' data with the sample club. */
export async function seedClub(portOffset: number): Promise<SeedContext> {
    const context = createSeedContext(createDevDependencies(portOffset));
    await sendDevCommand(getFunctionsUrl(portOffset), 'resetClock', {});
    await clearFirestore(portOffset);
    await populateClub(context);
    return context;
}

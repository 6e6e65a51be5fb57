import type {RouteName} from '../../src/navigation/routes';
import type {PhonePage} from '../browser/PhonePage';
import type {SeedContext} from '../seed/seedContext';

/** One screen in one state. The scenes of a group run in order, on a freshly seeded club. */
export interface Scene {
    /** The file name, without its extension. */
    name: string;
    /** The route that must be visible once `prepare` is done. */
    route: RouteName;
    /** The seeded user to sign in as; null stays signed out. */
    userId: string | null;
    /** True if the scene shows a skeleton on purpose. */
    isLoading?: boolean;
    prepare?(phone: PhonePage, server: SeedContext): Promise<unknown>;
}

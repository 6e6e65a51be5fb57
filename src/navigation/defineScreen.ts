import type {ComponentType} from 'react';
import type {LinkKind} from '../entities/link';

export interface ScreenDefinition<Params extends object> {
    /** Requires the screen's module, which is therefore not evaluated before its first use. */
    load(): ComponentType<Params>;
    /** The title of the native top bar. Null hides the bar, for a screen that draws its own header. */
    title: string | null;
    presentation?: 'modal';
    hasLightStatusBar?: boolean;
    /** Opens this screen for links and notifications of `kind`. */
    link?: {kind: LinkKind; getParams(id: string): Params; isOpenToApplicants?: boolean};
}

export type NoParams = Record<never, never>;

export function defineScreen<Params extends object = NoParams>(
    definition: ScreenDefinition<Params>,
): ScreenDefinition<Params> {
    return definition;
}

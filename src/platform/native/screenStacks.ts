export interface StackedScreen {
    id: string;
    /** Set on a screen that was closed while another covered it. It is popped when it is uncovered. */
    isClosed: boolean;
    isBackIntercepted: boolean;
}

export interface ScreenStack {
    id: string;
    /** From the bottom up; never empty. */
    screens: StackedScreen[];
}

/**
 * A mirror of the native stacks. react-native-navigation has no query for them, its `pop` removes the top screen
 * whichever id it is given, and on Android its appearance events arrive after the command has resolved.
 */
export class ScreenStacks {
    /** One stack for each tab, or a single stack for a root without tabs. */
    roots: ScreenStack[] = [];
    selectedIndex = 0;
    modals: ScreenStack[] = [];

    getVisibleStack(): ScreenStack | undefined {
        return this.modals.at(-1) ?? this.roots[this.selectedIndex];
    }

    findScreen(screenId: string): {stack: ScreenStack; screen: StackedScreen; index: number} | null {
        for (const stack of [...this.roots, ...this.modals]) {
            const index = stack.screens.findIndex(({id}) => id === screenId);
            const screen = stack.screens[index];
            if (screen) {
                return {stack, screen, index};
            }
        }
        return null;
    }

    /** Selects the tab that contains `screenId`, if there is one. */
    selectTabOf(screenId: string): void {
        const index = this.roots.findIndex(stack => stack.screens.some(({id}) => id === screenId));
        this.selectedIndex = index >= 0 ? index : this.selectedIndex;
    }

    /** `componentId` is the id of the modal's stack or of one of its screens. */
    removeModal(componentId: string): void {
        this.modals = this.modals.filter(stack => ![stack, ...stack.screens].some(({id}) => id === componentId));
    }
}

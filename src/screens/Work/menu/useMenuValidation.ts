import {useState} from 'react';
import {
    validateMenuDraft,
    type MenuDraft,
    type MenuDraftErrors,
    type MenuRequirement,
    type ValidMenu,
} from '../../../entities/menuDraft';

interface MenuValidation {
    /** Empty until `validate` is called. From then on they follow the draft. */
    errors: MenuDraftErrors;
    firstError: string | undefined;
    validate(requirement: MenuRequirement): ValidMenu | null;
}

export function useMenuValidation(draft: MenuDraft): MenuValidation {
    const [lastRequirement, setLastRequirement] = useState<MenuRequirement | null>(null);
    const errors = lastRequirement ? validateMenuDraft(draft, lastRequirement).errors : {};
    return {
        errors,
        firstError: Object.values(errors).find(Boolean),
        validate(requirement) {
            setLastRequirement(requirement);
            return validateMenuDraft(draft, requirement).valid;
        },
    };
}

import {useState} from 'react';
import {
    validateMenuDraft,
    type MenuDraft,
    type MenuDraftErrors,
    type MenuRequirement,
    type ValidMenu,
} from '../../../entities/menuDraft';
import {summarizeErrors} from '../../../utils/summarizeErrors';

const FIELD_NAMES = {title: 'title', priceText: 'price', diningStyles: 'dining styles', courses: 'courses'};

interface MenuValidation {
    /** Empty until `validate` is called. From then on they follow the draft. */
    errors: MenuDraftErrors;
    errorSummary: string | null;
    validate(requirement: MenuRequirement): ValidMenu | null;
}

export function useMenuValidation(draft: MenuDraft): MenuValidation {
    const [lastRequirement, setLastRequirement] = useState<MenuRequirement | null>(null);
    const errors = lastRequirement ? validateMenuDraft(draft, lastRequirement).errors : {};
    return {
        errors,
        errorSummary: summarizeErrors(errors, FIELD_NAMES),
        validate(requirement) {
            setLastRequirement(requirement);
            return validateMenuDraft(draft, requirement).valid;
        },
    };
}

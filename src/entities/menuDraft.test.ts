import {
    createBlankMenuDraft,
    moveCourse,
    moveDish,
    removeCourse,
    setDish,
    validateMenuDraft,
    type MenuDraft,
} from './menuDraft';

const LINES = [{ingredientId: 'lemon', qty: 1, unit: 'each'}];

const createDish = (id: string) => ({id, name: id, notes: '', allergens: []});

/** Each argument is one course, and each of its characters one dish. */
function createDraft(...courses: string[]): MenuDraft {
    return {
        ...createBlankMenuDraft('menu'),
        title: 'Supper',
        priceText: '85.50',
        diningStyles: ['plated'],
        courses: courses.map((ids, index) => ({
            id: `course-${index}`,
            name: 'Course',
            dishes: [...ids].map(createDish),
        })),
        lines: {a: LINES},
    };
}

const getLayout = (draft: MenuDraft) => draft.courses.map(course => course.dishes.map(dish => dish.id).join(''));

describe('moveDish', () => {
    it.each([
        ['a', 1, ['ba', 'cd']],
        ['d', -1, ['ab', 'dc']],
        ['b', 1, ['a', 'bcd']],
        ['c', -1, ['abc', 'd']],
        ['a', -1, ['ab', 'cd']],
        ['d', 1, ['ab', 'cd']],
    ] as const)('moves %s by %i', (dishId, offset, expected) => {
        expect(getLayout(moveDish(createDraft('ab', 'cd'), dishId, offset))).toEqual(expected);
    });

    it('keeps the lines of a dish that changes course', () => {
        expect(moveDish(createDraft('a', ''), 'a', 1).lines).toEqual({a: LINES});
    });

    it('does not move a dish into a full course', () => {
        expect(getLayout(moveDish(createDraft('a', '0123456789'), 'a', 1))).toEqual(['a', '0123456789']);
    });
});

it('moves a course with its dishes', () => {
    expect(getLayout(moveCourse(createDraft('ab', 'c', 'd'), 'course-0', 1))).toEqual(['c', 'ab', 'd']);
});

it('drops the lines of the dishes of a removed course', () => {
    expect(removeCourse(createDraft('a', 'b'), 'course-0').lines).toEqual({});
});

it('removes a dish whose fields were all cleared', () => {
    const cleared = {dish: {...createDish('b'), name: ' '}, lines: []};

    expect(getLayout(setDish(createDraft('ab'), 'course-0', cleared))).toEqual(['a']);
});

describe('validateMenuDraft', () => {
    it('converts the price to cents', () => {
        expect(validateMenuDraft(createDraft('a'), 'published').valid?.pricePerSeatCents).toBe(8550);
    });

    it('accepts a draft that has only a title', () => {
        expect(validateMenuDraft({...createBlankMenuDraft('menu'), title: 'Supper'}, 'draft').valid).not.toBeNull();
    });

    it('refuses a malformed price even in a draft', () => {
        expect(validateMenuDraft({...createDraft('a'), priceText: '8.555'}, 'draft').valid).toBeNull();
    });

    it('names everything that a blank menu lacks for publishing', () => {
        expect(validateMenuDraft(createBlankMenuDraft('menu'), 'published').errors).toEqual({
            title: 'Give the menu a title.',
            priceText: 'Set a price per seat.',
            diningStyles: 'Choose at least one dining style.',
            courses: 'Add at least one dish.',
        });
    });
});

// SCAFFOLD: the owner replaces this file.
export function KitchenPlans(_props: {chefId: string}): null {
    return null;
}

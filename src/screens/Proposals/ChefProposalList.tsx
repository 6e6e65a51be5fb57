// SCAFFOLD: the owner replaces this file.
export function ChefProposalList(): null {
    return null;
}

// SCAFFOLD: the owner replaces this file.
export function ProposalThreadScreen(): null {
    return null;
}

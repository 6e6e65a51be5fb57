// SCAFFOLD: the owner replaces this file.
export function CertificatesScreen(): null {
    return null;
}

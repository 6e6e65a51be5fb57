export interface PaymentSheetRequest {
    clientSecret: string;
    description: string;
    /** Null when the sheet only saves a card. */
    amountCents: number | null;
}

export interface PaymentSheet {
    /** `submitted` says only that the member finished; the server asks the gateway for the outcome. */
    present(request: PaymentSheetRequest): Promise<'submitted' | 'cancelled'>;
}

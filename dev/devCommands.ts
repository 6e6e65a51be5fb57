export type SheetOutcome = 'approve' | 'decline' | 'process';

export interface InboxMessage {
    id: string;
    channel: 'sms' | 'email';
    to: string;
    subject: string;
    text: string;
    html: string;
    receivedAt: number;
}

export interface ServerStatus {
    now: number;
    inbox: InboxMessage[];
    applicants: {id: string; name: string}[];
}

/** The commands of the `devControl` function, which only the development entry point has. */
export interface DevCommands {
    /** Moves the server's clock, runs every job, and returns the server's time. */
    advanceClock(input: {durationMs: number}): Promise<number>;
    resetClock(input: object): Promise<number>;
    runJobs(input: object): Promise<number>;
    getStatus(input: object): Promise<ServerStatus>;
    approveApplicant(input: {userId: string}): Promise<null>;
    completePaymentSheet(input: {clientSecret: string; outcome: SheetOutcome}): Promise<null>;
}

export async function sendDevCommand<Name extends keyof DevCommands>(
    functionsUrl: string,
    name: Name,
    input: Parameters<DevCommands[Name]>[0],
): Promise<Awaited<ReturnType<DevCommands[Name]>>> {
    const response = await fetch(`${functionsUrl}/devControl/${name}`, {
        method: 'POST',
        headers: {'content-type': 'application/json'},
        body: JSON.stringify(input),
    });
    if (!response.ok) {
        throw new Error(`Dev command name=${name} failed with status=${response.status}: ${await response.text()}`);
    }
    return response.json();
}

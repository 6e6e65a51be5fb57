export interface CrashReporter {
    start(): void;
    setUserId(userId: string | null): void;
    captureError(error: unknown): void;
}

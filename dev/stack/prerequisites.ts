import net from 'node:net';
import which from 'which';
import {LOOPBACK_HOST} from '../environment';

/** A problem that the developer fixes; the scripts print its message alone. */
export class SetupError extends Error {}

export function requireCommand(command: string, installHint: string): string {
    const commandPath = which.sync(command, {nothrow: true});
    if (!commandPath) {
        throw new SetupError(`The "${command}" command is not on PATH. ${installHint}`);
    }
    return commandPath;
}

export function isPortBusy(port: number): Promise<boolean> {
    return new Promise(resolve => {
        const server = net.createServer();
        server.once('error', () => resolve(true));
        server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(false)));
    });
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
    for (const [name, port] of Object.entries(ports)) {
        if (await isPortBusy(port)) {
            throw new SetupError(`Port ${port} (${name}) is in use. Stop what uses it, or set PORT_OFFSET=20.`);
        }
    }
}

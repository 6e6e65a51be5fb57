export const PROJECT_ID = 'demo-tableleaf';
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
    firestore: 8080,
    metro: 8081,
    auth: 8082,
    functions: 8083,
    firestoreWebSocket: 8084,
    hub: 8085,
    logging: 8086,
    inspector: 8087,
    smtp: 8088,
    eventarc: 8089,
    tasks: 8090,
};

export type Ports = typeof BASE_PORTS;

/** Offsets that are 20 or more apart let several stacks, such as development and tests, run at once. */
export function getPorts(portOffset: number): Ports {
    return Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset])) as Ports;
}

export function getFunctionsUrl(portOffset: number, host = LOOPBACK_HOST): string {
    return `http://${host}:${getPorts(portOffset).functions}/${PROJECT_ID}/us-central1`;
}

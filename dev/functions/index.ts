import {onRequest} from 'firebase-functions/https';
import {createFunctions} from '../../functions/src/createFunctions';
import {createServerContext, FEATURES} from '../../functions/src/features';
import type {DevCommands} from '../devCommands';
import {createDevDependencies} from './devDependencies';
import {listInbox} from './inbox';

/** The emulator runs every function in one process, so they all share this offset. */
let clockOffsetMs = 0;

const dependencies = createDevDependencies(Number(process.env.PORT_OFFSET), {now: () => Date.now() + clockOffsetMs});
const context = createServerContext(dependencies);

/** The emulator has no scheduler, so the development scripts call this on an interval. */
async function runJobs(): Promise<number> {
    for (const [name, job] of Object.entries(FEATURES.jobs)) {
        await job.run(context).catch(error => console.error(`Job name=${name} failed`, error));
    }
    return context.clock.now();
}

const commands: DevCommands = {
    runJobs,
    advanceClock({durationMs}) {
        clockOffsetMs += durationMs;
        return runJobs();
    },
    async resetClock() {
        clockOffsetMs = 0;
        return context.clock.now();
    },
    getStatus: async () => ({now: context.clock.now(), inbox: await listInbox(context.firestore)}),
    async completePaymentSheet({clientSecret, outcome}) {
        await dependencies.paymentGateway.completeSheet(clientSecret, outcome);
        return null;
    },
};

const devControl = onRequest({cors: true}, async (request, response) => {
    try {
        const name = request.path.slice(1) as keyof DevCommands;
        response.json(await commands[name](request.body));
    } catch (error) {
        response.status(500).send(String(error));
    }
});

module.exports = {...createFunctions(() => dependencies), devControl};

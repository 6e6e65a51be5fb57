import {screen, waitFor} from '@testing-library/react-native';
import {runTransaction} from 'firebase/firestore';
import {acceptOffer, readProposal, sendOffer} from '../../dev/seed/bookingBuilders';
import {createMessage} from '../../dev/seed/threads';
import {getDocument, listDocuments} from '../../functions/src/core/collection';
import {getNotifications} from '../../functions/src/core/collections';
import {getMessages, getThreadStates} from '../../functions/src/threads/collections';
import {setUpEmulatorServer} from '../support/emulatorServer';
import {findText, getVisibleScreen, launchApp, press, typeText} from '../support/testApp';
import {createProposalThread, postMessage, PROPOSAL_THREAD} from '../support/threadFixture';

jest.mock('firebase/firestore', () => {
    const firestore = jest.requireActual('firebase/firestore');
    return {...firestore, runTransaction: jest.fn(firestore.runTransaction)};
});

const server = setUpEmulatorServer();

beforeEach(() => createProposalThread(server));

const listBodies = async () =>
    (await listDocuments(getMessages(server, PROPOSAL_THREAD).orderBy('sentAt'))).map(({body}) => body);

async function openThread() {
    const app = await launchApp({userId: 'dana'});
    await app.open('Threads/Proposal', {proposalId: PROPOSAL_THREAD.id});
    await findText('Birthday');
    return app;
}

async function sendText(text: string) {
    await typeText('Message', text);
    await press('Send');
}

/** Makes the next send fail as a dropped connection does, after `beforeFailure` has run. */
function failNextSend(beforeFailure: (commit: () => Promise<unknown>) => Promise<unknown> = async () => undefined) {
    jest.mocked(runTransaction).mockImplementationOnce(async (...args) => {
        await beforeFailure(() => jest.requireActual('firebase/firestore').runTransaction(...args));
        throw Object.assign(new Error('Connection lost'), {code: 'unavailable'});
    });
}

it('acceptance check 11: tapping the push for a proposal reply opens the proposal thread', async () => {
    const app = await launchApp({userId: 'dana'});
    await findText('No dinners scheduled yet.');
    await createMessage(server, PROPOSAL_THREAD, {senderId: 'ines', body: 'I can do the cake without almonds.'});
    await waitFor(() => expect(app.device.getState().notifications).toMatchObject([{title: 'Inês sent a message'}]));

    await app.setDevice({tappedNotification: app.device.getState().notifications[0]});

    expect(await findText('I can do the cake without almonds.')).toBeOnTheScreen();
    expect(getVisibleScreen().getByLabelText('Message')).toBeOnTheScreen();
});

it('resets the unread count when the thread is opened', async () => {
    await postMessage(server, 'ines', 'Hello');

    await openThread();

    await waitFor(async () =>
        expect(await getDocument(getThreadStates(server, PROPOSAL_THREAD).doc('dana'))).toMatchObject({unreadCount: 0}),
    );
});

it('marks the thread’s notification as read when the thread is opened', async () => {
    await postMessage(server, 'ines', 'Hello');

    await openThread();

    const notifications = getNotifications(server).where('topic', '==', 'messages');
    await waitFor(async () => expect(await listDocuments(notifications)).toMatchObject([{isRead: true}]));
});

it('links to the event once the proposal is accepted', async () => {
    await openThread();
    await acceptOffer(server, await sendOffer(server, await readProposal(server, PROPOSAL_THREAD.id)));

    await press('View');

    expect(await findText(/Cooked by Inês/)).toBeOnTheScreen();
});

it('stores one message when the connection drops after Send and the member retries', async () => {
    await openThread();
    failNextSend();
    await sendText('Is 4:30 early enough?');
    await findText('Not sent.');

    await press('Retry');

    await waitFor(async () => expect(await listBodies()).toEqual(['Is 4:30 early enough?']));
    expect(getVisibleScreen().getAllByText('Is 4:30 early enough?')).toHaveLength(1);
});

it('shows one sent message when only the acknowledgement was lost', async () => {
    const app = await openThread();
    failNextSend(async commit => {
        await app.setDevice({isOnline: false});
        await commit();
    });
    await sendText('Is 4:30 early enough?');
    await findText('Not sent.');

    await app.setDevice({isOnline: true});

    await waitFor(() => expect(screen.queryAllByText(/^(Not sent\.|Sending…)$/).length).toBe(0));
    expect(getVisibleScreen().getAllByText('Is 4:30 early enough?')).toHaveLength(1);
});

it('keeps an unsent message across a restart', async () => {
    await openThread();
    failNextSend();
    await sendText('Is 4:30 early enough?');
    await findText('Not sent.');

    await openThread();

    expect(await findText('Is 4:30 early enough?')).toBeOnTheScreen();
});

it('disables Send while offline', async () => {
    const app = await openThread();
    await typeText('Message', 'Hello');

    await app.setDevice({isOnline: false});

    expect(getVisibleScreen().getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('tells a blocked sender that the message cannot be delivered', async () => {
    await server.call('ines', 'blockMember', {userId: 'dana'});
    await openThread();

    await sendText('Hello');

    expect(await findText('This can’t be delivered.')).toBeOnTheScreen();
});

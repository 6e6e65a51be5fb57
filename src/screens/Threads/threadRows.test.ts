import {createThreadRows} from './threadRows';

const createMessage = (senderId: string, time: string) => ({
    id: time,
    senderId,
    body: 'Hello',
    sentAt: Date.parse(`2027-01-${time}:00-05:00`),
    isRemoved: false,
});

it('puts unsent messages after the listed ones, newest first', () => {
    const outbox = ['first', 'second'].map(id => ({id, body: id, status: 'failed' as const, createdAt: 0}));

    const rows = createThreadRows([createMessage('ines', '11T09:00')], outbox, 'dana');

    expect(rows.map(row => row.message.id)).toEqual(['second', 'first', '11T09:00']);
});

it('starts a new day at Eastern midnight', () => {
    const messages = ['12T00:05', '12T00:00', '11T23:59', '11T18:00'].map(time => createMessage('ines', time));

    expect(createThreadRows(messages, [], 'dana').map(row => row.isFirstOfDay)).toEqual([false, true, false, true]);
});

it.each([
    ['the same sender within five minutes', 'ines', '11T09:04', false],
    ['the same sender five minutes later', 'ines', '11T09:05', true],
    ['the other party', 'dana', '11T09:01', true],
])('when the next message is from %s, sets isLastOfGroup', (_, senderId, time, expected) => {
    const rows = createThreadRows([createMessage(senderId, time), createMessage('ines', '11T09:00')], [], 'dana');

    expect(rows[1]?.isLastOfGroup).toBe(expected);
});

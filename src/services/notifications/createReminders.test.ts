import {createReminders} from './createReminders';

const TICKET = {id: 'own', eventId: 'supper', friendName: null, startsAt: Date.parse('2027-03-14T19:00:00-04:00')};
const FRIEND_TICKET = {...TICKET, id: 'friend', friendName: 'Bo'};
const TITLES = new Map([['supper', 'Sunday Supper']]);

it('fires 72 and 24 elapsed hours before a dinner, across a clock change', () => {
    expect(createReminders([TICKET], TITLES, 0).map(reminder => reminder.firesAt)).toEqual([
        Date.parse('2027-03-11T18:00:00-05:00'),
        Date.parse('2027-03-13T18:00:00-05:00'),
    ]);
});

it('omits a reminder whose time has passed', () => {
    expect(createReminders([TICKET], TITLES, Date.parse('2027-03-12T12:00:00Z'))).toMatchObject([
        {title: 'Dinner is tomorrow', body: 'Sunday Supper starts at 7:00 PM. Your ticket has everything you need.'},
    ]);
});

it.each([[[TICKET, FRIEND_TICKET]], [[FRIEND_TICKET, TICKET]]])(
    'reminds once a dinner, with the member’s own ticket (%#)',
    tickets => {
        expect(createReminders(tickets, TITLES, 0).map(reminder => reminder.route)).toEqual([
            'ticket/own',
            'ticket/own',
        ]);
    },
);

it('uses a generic name for a dinner whose title is unknown', () => {
    expect(createReminders([TICKET], new Map(), 0)[0]?.body).toMatch(/^Your dinner is three days away/);
});

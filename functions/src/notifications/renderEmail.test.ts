import type {MessageContent} from '../../../src/entities/notification';
import type {ServerConfig} from '../core/context';
import {renderEmail} from './renderEmail';

const CONFIG = {httpBaseUrl: 'https://tableleaf.example', supportEmail: 'hello@tableleaf.example'} as ServerConfig;
const MARKUP = '"><img src=x>';
const CALENDAR_ENTRY = {
    uid: 'event-1',
    title: 'Supper',
    startsAt: Date.parse('2027-03-15T19:00:00-04:00'),
    endsAt: Date.parse('2027-03-15T22:00:00-04:00'),
    location: 'Salem, MA',
    notes: '',
};

function renderContent(overrides: Partial<MessageContent>) {
    const content = {title: 'You’re going', body: 'Two seats.', route: 'ticket/t1' as const, ...overrides};
    return renderEmail(CONFIG, {to: 'dana@example.com', content, reason: 'You are a member.'});
}

it('puts the whole message in the text part', () => {
    const {text} = renderContent({details: [{label: 'Where', value: 'Salem, MA'}], actionLabel: 'View ticket'});

    expect(text.split('\n\n')).toEqual([
        'You’re going',
        'Two seats.',
        'Where: Salem, MA',
        'View ticket: https://tableleaf.example/open/ticket/t1',
        '-- \nYou are a member.\nQuestions? Write to hello@tableleaf.example.',
    ]);
});

it('links the button to the route', () => {
    expect(renderContent({}).html).toContain('href="https://tableleaf.example/open/ticket/t1"');
});

it('has no button without a route', () => {
    expect(renderContent({route: null}).html).not.toContain('href=');
});

it.each<Partial<MessageContent>>([
    {title: MARKUP},
    {body: MARKUP},
    {actionLabel: MARKUP},
    {route: `ticket/${MARKUP}`},
    {details: [{label: MARKUP, value: MARKUP}]},
])('escapes the markup in %j', content => {
    expect(renderContent(content).html).not.toContain('<img');
});

it('keeps the subject on one line', () => {
    expect(renderContent({title: 'Supper\r\nBcc: bo@example.com'}).subject).toBe('Supper Bcc: bo@example.com');
});

it('attaches a dinner at 7 PM Eastern on March 15 as 23:00 UTC', () => {
    expect(renderContent({calendarEntry: CALENDAR_ENTRY}).calendar).toContain('DTSTART:20270315T230000Z');
});

it('keeps a line break in a title from starting a calendar property', () => {
    const {calendar} = renderContent({calendarEntry: {...CALENDAR_ENTRY, title: 'Supper\r\nURL:x'}});

    expect(calendar).toContain('SUMMARY:Supper\\nURL:x');
});

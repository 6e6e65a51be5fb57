import {ICalCalendar, ICalCalendarMethod} from 'ical-generator';
import {createWebLink} from '../../../src/entities/link';
import {messageContentSchema, type CalendarEntry} from '../../../src/entities/notification';
import type {z} from 'zod';
import type {ServerConfig} from '../core/context';
import type {Email} from '../core/senders';
import {renderEmailHtml, renderEmailText, type EmailView} from './emailTemplate';

function renderCalendar({uid, title, startsAt, endsAt, location, notes}: CalendarEntry): string {
    return new ICalCalendar({
        prodId: {company: 'Tableleaf', product: 'Tableleaf'},
        method: ICalCalendarMethod.PUBLISH,
        events: [
            {id: uid, summary: title, start: new Date(startsAt), end: new Date(endsAt), location, description: notes},
        ],
    }).toString();
}

/** Renders `content` in the club's template. `reason` tells the recipient why they got the email. */
export function renderEmail(
    config: ServerConfig,
    {to, content, reason}: {to: string; content: z.input<typeof messageContentSchema>; reason: string},
): Email {
    const {title, body, details, route, actionLabel, calendarEntry} = messageContentSchema.parse(content);
    const view: EmailView = {
        title,
        body,
        details,
        action: route && {label: actionLabel, url: createWebLink(config.httpBaseUrl, route)},
        attachmentNote: calendarEntry && 'Open the attachment to add this dinner to your calendar.',
        footer: `${reason}\nQuestions? Write to ${config.supportEmail}.`,
    };
    return {
        to,
        subject: title.replace(/\s+/g, ' '),
        text: renderEmailText(view),
        html: renderEmailHtml(view),
        ...(calendarEntry && {calendar: renderCalendar(calendarEntry)}),
    };
}

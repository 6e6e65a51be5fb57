export interface Email {
    to: string;
    subject: string;
    text: string;
    html: string;
    /** The content of an iCalendar attachment. */
    calendar?: string;
}

export interface EmailSender {
    /** Resolves once the mail server has accepted `email`. */
    sendEmail(email: Email): Promise<void>;
}

export interface Sms {
    /** An E.164 number. */
    to: string;
    text: string;
}

export interface SmsSender {
    /** Resolves once the gateway has accepted `sms`. */
    sendSms(sms: Sms): Promise<void>;
}

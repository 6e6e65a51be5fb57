import escapeHtml from 'escape-html';
import type {MessageContent} from '../../../src/entities/notification';

export interface EmailView extends Pick<MessageContent, 'title' | 'body' | 'details'> {
    action: {label: string; url: string} | null;
    attachmentNote: string | null;
    footer: string;
}

// Mail clients support tables and inline styles; those that also read <style> get the dark and narrow variants.
const SERIF = "Fraunces, 'Iowan Old Style', Georgia, serif";
const SANS_SERIF = "Figtree, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const STYLE_SHEET = `
@media (max-width: 480px) {
    .inset { padding-left: 22px !important; padding-right: 22px !important; }
}
@media (prefers-color-scheme: dark) {
    .page { background: #0F1512 !important; }
    .card { background: #18201C !important; }
    .text { color: #F1EFE7 !important; }
    .secondary { color: #A3AFA7 !important; }
    .divided { border-color: #2C3731 !important; }
    .button { background: #9BD3B4 !important; color: #0B2419 !important; }
}`;

function escapeLines(text: string): string {
    return escapeHtml(text).replace(/\r?\n/g, '<br>');
}

function renderDetail({label, value}: EmailView['details'][number]): string {
    return `<tr><td class="divided" style="padding:13px 0;border-bottom:1px solid #E2DFD4">
    <div class="secondary" style="font-size:12px;line-height:18px;font-weight:600;letter-spacing:.7px;text-transform:uppercase;color:#58645D">${escapeHtml(label)}</div>
    <div class="text" style="font-size:17px;line-height:24px;font-weight:600;color:#16211C">${escapeLines(value)}</div>
</td></tr>`;
}

function renderDetails(details: EmailView['details']): string {
    return `<table ${TABLE_ATTRIBUTES} class="divided" style="margin-top:24px;border-top:1px solid #E2DFD4">${details.map(renderDetail).join('')}</table>`;
}

function renderButton({label, url}: NonNullable<EmailView['action']>): string {
    return `<a class="button" href="${escapeHtml(url)}" style="display:block;margin-top:28px;padding:15px 20px;border-radius:14px;background:#1D4D3A;color:#FFFFFF;font-size:17px;line-height:22px;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

function renderNote(text: string): string {
    return `<p class="secondary" style="margin:18px 0 0;font-size:13px;line-height:20px;text-align:center;color:#58645D">${escapeLines(text)}</p>`;
}

export function renderEmailHtml({title, body, details, action, attachmentNote, footer}: EmailView): string {
    return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body class="page" style="margin:0;background:#F1EFE7">
<div style="display:none">${escapeHtml(body)}</div>
<table ${TABLE_ATTRIBUTES}><tr><td align="center" style="padding:28px 14px">
<table ${TABLE_ATTRIBUTES} style="max-width:540px;font-family:${SANS_SERIF};word-break:break-word">
<tr><td align="center" style="padding:30px 20px 26px;border-radius:18px 18px 0 0;border-bottom:3px solid #B8913D;background:#1D4D3A">
    <div style="font-family:${SERIF};font-size:30px;line-height:36px;font-weight:600;color:#F1EFE7">Tableleaf</div>
    <div style="padding-top:4px;font-size:11px;line-height:16px;font-weight:600;letter-spacing:2px;text-transform:uppercase;color:#EBC676">There’s room at the table</div>
</td></tr>
<tr><td class="card inset" style="padding:34px 40px;border-radius:0 0 18px 18px;background:#FFFFFF">
    <h1 class="text" style="margin:0 0 12px;font-family:${SERIF};font-size:28px;line-height:34px;font-weight:600;color:#16211C">${escapeHtml(title)}</h1>
    <p class="text" style="margin:0;font-size:16px;line-height:25px;color:#16211C">${escapeLines(body)}</p>
    ${details.length > 0 ? renderDetails(details) : ''}
    ${action ? renderButton(action) : ''}
    ${attachmentNote ? renderNote(attachmentNote) : ''}
</td></tr>
<tr><td class="inset" style="padding:4px 40px 0">${renderNote(footer)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

export function renderEmailText({title, body, details, action, attachmentNote, footer}: EmailView): string {
    const paragraphs = [
        title,
        body,
        details.map(({label, value}) => `${label}: ${value}`).join('\n'),
        action && `${action.label}: ${action.url}`,
        attachmentNote,
        `-- \n${footer}`,
    ];
    return paragraphs.filter(Boolean).join('\n\n');
}

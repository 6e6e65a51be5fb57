import escapeHtml from 'escape-html';
import {LOGO_PATH, LOGO_STROKE_WIDTH} from '../../../src/utils/artwork/logo';

export interface LinkPage {
    title: string;
    imageUrl: string;
    /** The `tableleaf://` link that the button opens; null for a link that is not valid. */
    appUrl: string | null;
}

const DESCRIPTION = 'Small dinners in real homes, cooked by chefs across Massachusetts and Rhode Island.';

const STYLES = `
body{margin:0;min-height:100vh;display:grid;place-items:center;background:#1D4D3A;color:#F1EFE7;font:16px/1.4 system-ui,sans-serif}
main{box-sizing:border-box;width:100%;max-width:420px;padding:20px;text-align:center}
header{display:flex;gap:10px;align-items:center;justify-content:center;margin-bottom:20px;font:600 22px Georgia,serif}
article{overflow:hidden;border-radius:24px;background:#FBFAF6;color:#16211C}
img{display:block;width:100%;aspect-ratio:3/2;object-fit:cover}
section{padding:24px 20px}
h1{margin:0;font:600 28px/1.15 Georgia,serif;overflow-wrap:anywhere}
p{margin:10px 0 0;color:#58645D}
a{display:block;margin-top:20px;padding:15px;border-radius:14px;background:#1D4D3A;color:#FFFFFF;font-weight:600;text-decoration:none}`;

export function renderLinkPage({title, imageUrl, appUrl}: LinkPage): string {
    return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)}</title>
<meta property="og:site_name" content="Tableleaf">
<meta property="og:type" content="website">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:image" content="${escapeHtml(imageUrl)}">
<meta name="twitter:card" content="summary_large_image">
<style>${STYLES}</style>
</head>
<body>
<main>
<header><svg aria-hidden="true" width="36" height="36" viewBox="0 0 48 48"><path d="${LOGO_PATH}" fill="none" stroke="#EBC676" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/></svg>Tableleaf</header>
<article>
<img src="${escapeHtml(imageUrl)}" alt="">
<section>
<h1>${escapeHtml(title)}</h1>
<p>${DESCRIPTION}</p>
${appUrl ? `<a href="${escapeHtml(appUrl)}">Open in Tableleaf</a>` : ''}
</section>
</article>
</main>
</body>
</html>`;
}

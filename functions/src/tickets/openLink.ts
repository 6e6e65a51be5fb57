import {z} from 'zod';
import {COVER_CLOTHS, COVER_DISHES, type Cover} from '../../../src/entities/cover';
import {createImageUrl} from '../../../src/entities/image';
import {LINK_SCHEME, parseLink} from '../../../src/entities/link';
import {getDocument} from '../core/collection';
import {getEvents} from '../core/collections';
import type {ServerContext} from '../core/context';
import type {HttpHandler} from '../core/feature';
import {renderIllustrationImage} from '../images/illustrationImage';
import {renderLinkPage, type LinkPage} from './renderLinkPage';

const DEFAULT_COVER: Cover = {imageId: null, dish: 'mussels', cloth: 'forest'};

const illustrationPathSchema = z.tuple([z.literal('cover'), z.enum(COVER_DISHES), z.enum(COVER_CLOTHS)]);

function createCoverUrl({config: {httpBaseUrl}}: ServerContext, {imageId, dish, cloth}: Cover): string {
    return imageId ? createImageUrl(httpBaseUrl, imageId, 'full') : `${httpBaseUrl}/open/cover/${dish}/${cloth}`;
}

/** Only a published public dinner shows its title and cover. Any other link gets the same page, whatever its target. */
export async function getLinkPage(context: ServerContext, path: string): Promise<LinkPage> {
    const link = parseLink(path);
    const appUrl = link && `${LINK_SCHEME}://${link.kind}/${link.id}`;
    const event = link?.kind === 'event' ? await getDocument(getEvents(context).doc(link.id)) : null;
    if (event?.visibility === 'public' && event.status === 'published') {
        return {title: event.title, imageUrl: createCoverUrl(context, event.cover), appUrl};
    }
    const title = link ? 'There’s room at the table.' : 'This link doesn’t work.';
    return {title, imageUrl: createCoverUrl(context, DEFAULT_COVER), appUrl};
}

/** Serves the page of `/<kind>/<id>`, and the illustrated covers that it refers to at `/cover/<dish>/<cloth>`. */
export const openLink: HttpHandler = async (context, request, response) => {
    const {data: illustration} = illustrationPathSchema.safeParse(request.path.split('/').slice(-3));
    if (illustration) {
        const [, dish, cloth] = illustration;
        response.set('cache-control', 'public, max-age=604800');
        response.type('jpeg').send(await renderIllustrationImage({dish, cloth}));
        return;
    }
    const page = await getLinkPage(context, request.path);
    response.set({
        'cache-control': 'public, max-age=300',
        'content-security-policy': "default-src 'none'; img-src *; style-src 'unsafe-inline'",
        'referrer-policy': 'no-referrer',
    });
    response
        .status(page.appUrl ? 200 : 404)
        .type('html')
        .send(renderLinkPage(page));
};

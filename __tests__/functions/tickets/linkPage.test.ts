import {getLinkPage} from '../../../functions/src/tickets/openLink';
import {renderLinkPage} from '../../../functions/src/tickets/renderLinkPage';
import {setUpTestServer, type TestServer} from '../../support/testServer';
import {createSale} from './sale';

let server: TestServer;
setUpTestServer(testServer => (server = testServer));

it.each([
    ['a photo', 'photo', '/image/photo/full'],
    ['an illustration', null, '/open/cover/tacos/navy'],
])('shows the title of a public dinner and its cover, %s', async (_, imageId, expectedPath) => {
    await createSale(server, {id: 'supper', cover: {imageId, dish: 'tacos', cloth: 'navy'}});

    expect(await getLinkPage(server, '/event/supper')).toEqual({
        title: 'Sunday Supper',
        imageUrl: server.config.httpBaseUrl + expectedPath,
        appUrl: 'tableleaf://event/supper',
    });
});

it.each([{visibility: 'private'}, {status: 'draft'}, {status: 'cancelled'}] as const)(
    'shows a dinner with %j exactly as a missing one',
    async overrides => {
        const missingPage = await getLinkPage(server, '/event/supper');
        await createSale(server, {id: 'supper', ...overrides});

        expect(await getLinkPage(server, '/event/supper')).toEqual(missingPage);
    },
);

it.each([
    ['/invitation/abc123', 'tableleaf://invitation/abc123'],
    ['/unknown/abc123', null],
    ['/', null],
])('opens %s as %j', async (path, expectedUrl) => {
    expect((await getLinkPage(server, path)).appUrl).toBe(expectedUrl);
});

it('escapes the title', () => {
    const html = renderLinkPage({title: 'Fish & "<Chips>"', imageUrl: '/cover', appUrl: null});

    expect(html).toContain('<meta property="og:title" content="Fish &amp; &quot;&lt;Chips&gt;&quot;">');
    expect(html).not.toContain('<Chips>');
});

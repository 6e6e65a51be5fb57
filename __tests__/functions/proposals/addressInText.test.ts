import {createRequest} from '../../../dev/seed/bookingBuilders';
import {SAMPLE_ADDRESS} from '../../../dev/seed/builders';
import type {TestServer} from '../../support/testServer';
import {PARTIES, setUpBookingServer} from './bookingFixture';

let server: TestServer;
setUpBookingServer(ready => (server = ready));

it.each([
    ['title', {title: 'Supper at 48 Transit St'}],
    ['city', {address: {...SAMPLE_ADDRESS, city: '48 Transit St, Providence'}}],
])('refuses a request with the street address in its %s, which guests and Discover show', async (_, fields) => {
    await expect(createRequest(server, {...PARTIES, ...fields})).rejects.toMatchObject({
        code: 'dinner-text-has-address',
    });
});

it('refuses to move a dinner to the street address in its title', async () => {
    const {id} = await createRequest(server, {...PARTIES, title: 'Supper at 9 Hope'});
    const address = {...SAMPLE_ADDRESS, line1: '9 Hope Street'};

    await expect(server.call('host', 'changeBookingAddress', {proposalId: id, address})).rejects.toMatchObject({
        code: 'dinner-text-has-address',
    });
});

import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {createHttpSmsSender} from './httpSmsSender';

let server: http.Server;

async function startGateway(status: number) {
    const requests: object[] = [];
    server = http.createServer(async (request, response) => {
        requests.push({authorization: request.headers.authorization, body: await json(request)});
        response.writeHead(status, {connection: 'close'}).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    return {requests, sender: createHttpSmsSender({url, token: 'secret'})};
}

afterEach(() => void server.close());

it('posts the message as JSON with the bearer token', async () => {
    const {requests, sender} = await startGateway(202);

    await sender.sendSms({to: '+16175550123', text: 'Inês says "hi"'});

    expect(requests).toEqual([{authorization: 'Bearer secret', body: {to: '+16175550123', text: 'Inês says "hi"'}}]);
});

it('rejects if the gateway refuses the message', async () => {
    const {sender} = await startGateway(503);

    await expect(sender.sendSms({to: '+16175550123', text: 'Hello'})).rejects.toThrow('status=503');
});

import {messageContentSchema} from '../../../src/entities/notification';
import type {ServerConfig} from '../core/context';
import {renderSms} from './renderSms';

const CONFIG = {httpBaseUrl: 'https://tableleaf.example'} as ServerConfig;

it('shortens a long body without splitting a character, and keeps the link', () => {
    const content = messageContentSchema.parse({title: 'A note', body: '🍋'.repeat(300), route: 'event/e1'});

    expect(renderSms(CONFIG, content)).toBe(
        `Tableleaf: A note\n${'🍋'.repeat(240)}...\nhttps://tableleaf.example/open/event/e1`,
    );
});

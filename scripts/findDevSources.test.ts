import {findDevSources} from './findDevSources';

it.each(['/dev/index.js', 'dev/index.js', '../../dev/functions/inbox.ts', '/home/app/dev/index.js'])(
    'finds %s',
    source => {
        expect(findDevSources([source], '/home/app')).toEqual([source]);
    },
);

it.each(['/src/startApp.ts', '/node_modules/metro/dev/hmr.js', '/device/index.js'])('ignores %s', source => {
    expect(findDevSources([source], '/home/app')).toEqual([]);
});

it('ignores a parent directory of the project that is named dev', () => {
    expect(findDevSources(['/dev/app/src/startApp.ts'], '/dev/app')).toEqual([]);
});

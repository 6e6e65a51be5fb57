import fs from 'node:fs';
import path from 'node:path';
import {program} from 'commander';
import {PROJECT_DIRECTORY} from '../../scripts/buildFunctions';
import {ROUTE_NAMES} from '../../src/navigation/routes';
import {launchChromium} from '../browser/launchChromium';
import {LARGE_PHONE, PhonePage} from '../browser/PhonePage';
import {getPorts} from '../environment';
import {captureScene} from '../screenshots/captureScene';
import type {Scene} from '../screenshots/scene';
import {SCENE_GROUPS} from '../screenshots/scenes';
import {seedClub} from '../seed';
import type {SeedContext} from '../seed/seedContext';
import {ensureEmulators} from '../stack/emulators';
import {ensurePreview} from '../stack/metro';
import {getPortOffset, runScript} from '../stack/runScript';

const SCREENSHOT_PORT_OFFSET = 420;
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

async function prepareScene(phone: PhonePage, server: SeedContext, scene: Scene): Promise<void> {
    await phone.page.setViewportSize(LARGE_PHONE);
    await phone.page.emulateMedia({colorScheme: 'light'});
    await phone.page.unrouteAll();
    await phone.page.evaluate(() => window.sessionStorage.clear());
    await phone.page.reload();
    await phone.page.waitForFunction('window.tableleaf');
    await phone.switchUser(scene.userId);
    await scene.prepare?.(phone, server);
    if (!scene.isLoading) {
        await phone.waitUntilLoaded();
    }
    const visibleRoute = await phone.page.evaluate(() => window.tableleaf.getVisibleRoute());
    if (visibleRoute !== scene.route) {
        throw new Error(`visibleRoute=${visibleRoute}, expected route=${scene.route}`);
    }
}

/** Returns the problems of the scene. Its picture is written even if a step failed, to show where it stopped. */
async function runScene(phone: PhonePage, server: SeedContext, scene: Scene, outputPath: string): Promise<string[]> {
    const failures = await prepareScene(phone, server, scene).then(
        () => [],
        error => [String(error)],
    );
    const violations = await captureScene(phone.page, outputPath);
    return [...failures, ...violations, ...new Set(phone.errors.splice(0))];
}

runScript(async addCleanup => {
    program.argument('[pattern]', 'a regular expression that selects scenes by "<group>/<name>"').parse();
    const [pattern = ''] = program.args;
    const portOffset = getPortOffset(SCREENSHOT_PORT_OFFSET);
    await ensureEmulators(portOffset, addCleanup);
    const previewUrl = await ensurePreview(getPorts(portOffset).metro, addCleanup);
    const browser = await launchChromium();
    addCleanup(() => browser.close());

    let problemCount = 0;
    for (const [group, groupScenes] of Object.entries(SCENE_GROUPS)) {
        const scenes = groupScenes.filter(scene => new RegExp(pattern).test(`${group}/${scene.name}`));
        if (scenes.length === 0) {
            continue;
        }
        fs.mkdirSync(path.join(OUTPUT_DIRECTORY, group), {recursive: true});
        const [server, phone] = await Promise.all([
            seedClub(portOffset),
            PhonePage.create(browser, previewUrl, portOffset),
        ]);
        for (const scene of scenes) {
            const problems = await runScene(
                phone,
                server,
                scene,
                path.join(OUTPUT_DIRECTORY, group, `${scene.name}.png`),
            );
            console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} screenshots/${group}/${scene.name}.png`);
            problems.forEach(problem => console.log(`       ${problem.slice(0, 700)}`));
            problemCount += problems.length;
        }
        await phone.page.close();
    }

    const coveredRoutes = Object.values(SCENE_GROUPS).flatMap(scenes => scenes.map(scene => scene.route));
    const missingRoutes = pattern ? [] : ROUTE_NAMES.filter(route => !coveredRoutes.includes(route));
    missingRoutes.forEach(route => console.log(`FAIL route=${route} has no scene`));
    return problemCount + missingRoutes.length > 0 ? 1 : 0;
});

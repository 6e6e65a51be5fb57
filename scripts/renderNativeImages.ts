import fs from 'node:fs';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {PROJECT_DIRECTORY} from './buildFunctions';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Tableleaf/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_LOGO_POINTS = 128;

const ANDROID_IMAGES = [
    {source: 'app-icon', resourceType: 'mipmap', name: 'ic_launcher', points: 48},
    {source: 'app-icon-foreground', resourceType: 'mipmap', name: 'ic_launcher_foreground', points: 108},
    {source: 'notification-icon', resourceType: 'drawable', name: 'ic_notification', points: 24},
    {source: 'launch-logo', resourceType: 'drawable', name: 'launch_logo', points: LAUNCH_LOGO_POINTS},
];

function loadBrandImage(name: string, pixelSize: number): Sharp {
    return sharp(path.join(PROJECT_DIRECTORY, 'assets/brand', `${name}.png`)).resize(pixelSize, pixelSize);
}

async function writeImage(image: Sharp, projectPath: string): Promise<void> {
    const outputPath = path.join(PROJECT_DIRECTORY, projectPath);
    fs.mkdirSync(path.dirname(outputPath), {recursive: true});
    await image.png({compressionLevel: 9}).toFile(outputPath);
}

/** Derives the icons and launch images of both native projects from assets/brand. */
async function renderNativeImages(): Promise<void> {
    // The App Store refuses an icon with an alpha channel.
    await writeImage(loadBrandImage('app-icon', 1024).removeAlpha(), `${IOS_CATALOG}/AppIcon.appiconset/app-icon.png`);
    for (const scale of [2, 3]) {
        await writeImage(
            loadBrandImage('launch-logo', LAUNCH_LOGO_POINTS * scale),
            `${IOS_CATALOG}/LaunchLogo.imageset/launch-logo@${scale}x.png`,
        );
    }
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
        for (const {source, resourceType, name, points} of ANDROID_IMAGES) {
            await writeImage(
                loadBrandImage(source, points * scale),
                `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
            );
        }
    }
}

void renderNativeImages();

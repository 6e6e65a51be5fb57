import {findTextRegions} from './findTextRegions';

const WIDTH = 240;
const HEIGHT = 60;
const CORE_HEIGHT = 8;

/** Returns a probability map with one line of text, whose ends are `sag` pixels below its middle. */
function createLineMap(sag: number): Float32Array {
    const probabilities = new Float32Array(WIDTH * HEIGHT);
    for (let x = 20; x <= 220; x += 1) {
        const top = 20 + Math.round(sag * ((x - 120) / 100) ** 2);
        for (let y = top; y < top + CORE_HEIGHT; y += 1) {
            probabilities[y * WIDTH + x] = 1;
        }
    }
    return probabilities;
}

it('measures a curled line by its own height, not by its bounding rectangle', () => {
    const [region] = findTextRegions(createLineMap(12), WIDTH);

    expect(region?.height).toBeLessThan(32);
});

it('follows a curled line from its low start to its high middle', () => {
    const curve = findTextRegions(createLineMap(12), WIDTH)[0]?.curve ?? [];

    expect(curve[0]).toBeGreaterThan(3);
    expect(curve[Math.floor(curve.length / 2)]).toBeLessThan(-3);
});

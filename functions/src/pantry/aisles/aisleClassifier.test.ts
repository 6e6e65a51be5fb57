import {getNameKey} from '../../../../src/entities/ingredient';
import {classifyAisle, listAisleExamples} from './aisleClassifier';

it.each([
    ['Matunuck oysters', 'seafood'],
    ['Homemade duck stock', 'canned'],
    ['FROZEN FAVA BEANS', 'frozen'],
    ['Local heirloom carrots', 'produce'],
    ['Calabrian chili oil', 'condiments'],
])('puts %j, which is not an example, in %s', (name, expectedAisle) => {
    expect(classifyAisle(name)).toBe(expectedAisle);
});

it.each(['', 'xqzvk', '紫蘇'])('gives no aisle for %j', name => {
    expect(classifyAisle(name)).toBeNull();
});

it('has each name once, so that no test name is also a training name', () => {
    const keys = listAisleExamples().map(example => getNameKey(example.name));

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

import fc from 'fast-check';
import {fullNameSchema, isSignatureMatch} from './signature';

it.each([
    ['Dana Kim', '  dana   KIM '],
    ['Inês Medeiros', 'Ines Medeiros'],
    ['Inês Medeiros', 'Ine\u0302s Medeiros'],
    ['Fiona O’Malley', "Fiona O'Malley"],
    ['Mei-Lin Zhao', 'Mei Lin Zhao'],
    ['Martin King, Jr.', 'Martin King Jr'],
    ['Søren Łukasz Weiß', 'SOREN LUKASZ WEISS'],
    ['Nguyễn Thị Đào', 'Nguyen Thi Dao'],
    ['İpek Yılmaz', 'ipek yilmaz'],
    ['Οδυσσέας Παππάς', 'ΟΔΥΣΣΕΑΣ ΠΑΠΠΑΣ'],
    ['Фёдор Иванов', 'федор иванов'],
    ['山田　太郎', '山田太郎'],
    ['김민준', '김 민준'],
    ['محمد علي', '\u200fمحمد علي'],
    ['प्रिया रमन', 'प्रिया रमन'],
])('accepts %s signed as %s', (name, signature) => {
    expect(isSignatureMatch(signature, name)).toBe(true);
});

it.each([
    ['Dana Kim', 'Dana'],
    ['Dana Kim', 'Kim Dana'],
    ['Dana Kim', ''],
    ['山田太郎', '山田次郎'],
    ['रीना', 'राना'],
    ['', ''],
])('refuses %s signed as %s', (name, signature) => {
    expect(isSignatureMatch(signature, name)).toBe(false);
});

it.each(['', '   ', '---', '’.'])('refuses the name %j, which nobody could sign', name => {
    expect(fullNameSchema.safeParse(name).success).toBe(false);
});

it('lets every accepted name be signed as it was typed', () => {
    fc.assert(
        fc.property(fc.string({unit: 'grapheme', maxLength: 20}), typedName => {
            const {data: name} = fullNameSchema.safeParse(typedName);
            return name === undefined || isSignatureMatch(typedName, name);
        }),
        {seed: 1, numRuns: 500},
    );
});

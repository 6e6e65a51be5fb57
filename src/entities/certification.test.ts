import {summarizeCertifications} from './certification';

const NOW = Date.parse('2027-01-11T23:30:00-05:00');

it.each([
    [null, 'valid'],
    ['2027-02-11', 'valid'],
    ['2027-02-10', 'expiring'],
    ['2027-01-11', 'expiring'],
    ['2027-01-10', 'expired'],
])('on 2027-01-11, a certificate that expires on %s is %s', (expiresOn, expected) => {
    const [summary] = summarizeCertifications([{type: 'foodProtectionManager', expiresOn}], [], NOW);

    expect(summary?.validity).toBe(expected);
});

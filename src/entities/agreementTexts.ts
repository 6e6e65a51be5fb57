import type {AgreementKind} from './agreement';

interface AgreementText {
    summary: string;
    sections: {heading: string; body: string}[];
}

/** The current text of each agreement. A change needs a new number in `AGREEMENT_VERSIONS`. */
export const AGREEMENT_TEXTS: Record<AgreementKind, AgreementText> = {
    membershipTerms: {
        summary: 'Joining, payments, refunds and your privacy.',
        sections: [
            {
                heading: 'The club',
                body: 'Tableleaf is a private dining club for Massachusetts and Rhode Island. We introduce members to independent chefs and handle bookings and payments. Chefs are not our employees, and each is responsible for the food they serve.',
            },
            {
                heading: 'Your membership',
                body: 'You must be at least 18 and use your real name. Membership starts once we’ve verified your ID and your background check has cleared. It is personal: don’t share your account or resell seats.',
            },
            {
                heading: 'Tickets and refunds',
                body: 'The price you see is the price you pay. You can refund a ticket in full until 72 hours before the dinner. After that the sale is final, unless the chef cancels or adds an allergen to the menu.',
            },
            {
                heading: 'Private dinners',
                body: 'Your deposit confirms the date and counts toward the total. At 72 hours before the dinner we charge your saved card for any seats that guests haven’t paid for. If you cancel before then, everything is refunded. After that, the chef keeps the deposit.',
            },
            {
                heading: 'Meal prep',
                body: 'Each week is charged 48 hours before its delivery day begins, unless you skip it first. Cancelling follows the notice period shown on the chef’s plan.',
            },
            {
                heading: 'Your information',
                body: 'Other members see your first name, last initial, photo, town and bio. A chef who cooks for you sees your full name and allergies, and your address when the booking needs it. Chefs appear under their full name. We don’t sell your information.',
            },
            {
                heading: 'Leaving',
                body: 'You can delete your account in the app. We then remove your personal information and keep payment records without your name. We may suspend a membership that breaks these agreements.',
            },
        ],
    },
    safetyAndConduct: {
        summary: 'How we treat each other, and each other’s homes.',
        sections: [
            {
                heading: 'You’re in someone’s home',
                body: 'Arrive on time, follow the house rules and leave when the evening ends. Keep the address to yourself and your companions, and ask before you photograph people or rooms.',
            },
            {
                heading: 'Everyone is welcome',
                body: 'Harassment, discrimination, threats and unwanted contact end a membership, whether at the table or in messages. You are responsible for any companions you bring.',
            },
            {
                heading: 'Allergies',
                body: 'Tell your chef about every food allergy in your party. Home kitchens handle many ingredients, so no dish can be guaranteed free of an allergen, even one that isn’t tagged.',
            },
            {
                heading: 'Health and alcohol',
                body: 'Stay home if you’re unwell. Alcohol is only for guests who are 21 or older, and never before driving.',
            },
            {
                heading: 'If you cook',
                body: 'Keep your certificates, permit and insurance current, follow your local board of health’s rules, and tag allergens honestly.',
            },
            {
                heading: 'If something goes wrong',
                body: 'In an emergency, call 911 first. You can report or block a member in the app at any time. We read every report and don’t tell the other person who sent it.',
            },
        ],
    },
    backgroundCheckConsent: {
        summary: 'Your permission for us to verify your ID and run a background check.',
        sections: [
            {
                heading: 'Why we ask',
                body: 'Members welcome each other into their homes. Everyone at the table, chefs included, goes through the same check.',
            },
            {
                heading: 'What you authorize',
                body: 'You authorize Tableleaf to confirm your identity and to obtain a background report about you, only to decide on your membership. It may cover identity, criminal and sex offender registry records. It is not a credit check.',
            },
            {
                heading: 'What we keep',
                body: 'We delete your ID photo or ID details as soon as they’ve been reviewed, and keep only the result. Other members never see your ID or your report.',
            },
            {
                heading: 'Your rights',
                body: 'If we can’t offer you membership because of a report, contact us to learn who provided it, get a copy and dispute anything that’s wrong. You can withdraw this consent by deleting your account.',
            },
        ],
    },
};

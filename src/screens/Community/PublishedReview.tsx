import {useState, type ReactElement} from 'react';
import {ActionSheet} from '../../components/OptionSheet';
import type {ReportSubject} from '../../entities/report';
import type {Review} from '../../entities/review';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNavigation} from '../../hooks/useNavigation';
import {useUser} from '../../hooks/useSession';
import {ReportSheet} from './ReportSheet';
import {ReviewCard} from './ReviewCard';

/** A review on a kitchen page. Another member's review has a menu that leads to its author and reports it. */
export function PublishedReview({review}: {review: Review}): ReactElement {
    const navigation = useNavigation();
    const isOwn = useUser().id === review.authorId;
    const menu = useDisclosure();
    const [reportSubject, setReportSubject] = useState<ReportSubject | null>(null);
    return (
        <>
            <ReviewCard review={review} onOpenMenu={isOwn ? undefined : menu.open} />
            <ActionSheet
                title={`Review by ${review.authorName}`}
                isOpen={menu.isOpen}
                onClose={menu.close}
                actions={[
                    {
                        label: 'View profile',
                        icon: 'account-outline',
                        onPress: () => navigation.open('Community/Member', {userId: review.authorId}),
                    },
                    {
                        label: 'Report review',
                        icon: 'flag-outline',
                        onPress: () => setReportSubject({kind: 'review', reviewId: review.id}),
                    },
                ]}
            />
            <ReportSheet subject={reportSubject} onClose={() => setReportSubject(null)} />
        </>
    );
}

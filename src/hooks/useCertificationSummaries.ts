import {summarizeCertifications, type CertificationSummary} from '../entities/certification';
import {createCertificationsQuery} from '../services/membership';
import {useNow} from './useNow';
import {useQuery, type QueryResult} from './useQuery';
import {useUser} from './useSession';

/** Returns the signed-in user's standing for each of the four certification types. */
export function useCertificationSummaries(): QueryResult<CertificationSummary[]> {
    const {certifications} = useUser();
    const now = useNow();
    const query = useQuery(createCertificationsQuery());
    return {...query, data: query.data && summarizeCertifications(certifications, query.data, now)};
}

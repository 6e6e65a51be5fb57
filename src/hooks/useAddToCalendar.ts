import type {Address} from '../entities/address';
import type {DinnerEvent} from '../entities/event';
import {createCalendarEntry} from '../utils/createCalendarEntry';
import {useAction} from './useAction';
import {useNavigation} from './useNavigation';

/** Returns a function that adds the dinner to the device's calendar and reports the outcome in a toast. */
export function useAddToCalendar(event: DinnerEvent, address: Address | null): () => unknown {
    const {showToast} = useNavigation();
    return useAction(async ({platform}) => {
        try {
            if ((await platform.calendar.addEntry(createCalendarEntry(event, address))) === 'added') {
                showToast('Added to your calendar.', 'positive');
            } else {
                showToast(
                    'Tableleaf can’t reach your calendar. Allow calendar access in Settings to add this.',
                    'warning',
                );
            }
        } catch (error) {
            platform.crashReporter.captureError(error);
            showToast('We couldn’t save this to your calendar. Check that it accepts new events.', 'error');
        }
    }).run;
}

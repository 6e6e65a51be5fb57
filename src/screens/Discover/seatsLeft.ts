import {formatCount} from '../../utils/formatText';

const FEW_SEATS_COUNT = 3;

export function hasFewSeats(availableSeatCount: number): boolean {
    return availableSeatCount <= FEW_SEATS_COUNT;
}

export function formatSeatsLeft(availableSeatCount: number): string {
    return availableSeatCount > 0 ? `${formatCount(availableSeatCount, 'seat')} left` : 'Sold out';
}

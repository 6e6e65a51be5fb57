/** A non-interactive map that shades a circle around a point. It fills its parent. */
export interface AreaMapProps {
    latitude: number;
    longitude: number;
    radiusMeters: number;
}

/** The device's date or time picker, shown while it is mounted. It works in Eastern time. */
export interface DateTimePickerProps {
    mode: 'date' | 'time';
    title: string;
    /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
    value: string;
    minimumDate?: string;
    onConfirm(value: string): void;
    onCancel(): void;
}

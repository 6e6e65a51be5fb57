import type {ReactElement, ReactNode} from 'react';
import {useStore} from 'zustand';
import {PERMISSIONS, type FakeDevice, type Permission} from '../../fakes/fakeDevice';

const LISTED_ITEM_COUNT = 3;

export function Switch({
    label,
    isOn,
    onChange,
}: {
    label: string;
    isOn: boolean;
    onChange(isOn: boolean): void;
}): ReactElement {
    return (
        <label>
            <input type="checkbox" checked={isOn} onChange={event => onChange(event.target.checked)} /> {label}
        </label>
    );
}

export function DeviceSwitches({device, children}: {device: FakeDevice; children: ReactNode}): ReactElement {
    const {isOnline, deniedPermissions} = useStore(device);
    const setDenied = (permission: Permission, isDenied: boolean): void =>
        device.setState({
            deniedPermissions: isDenied
                ? [...deniedPermissions, permission]
                : deniedPermissions.filter(denied => denied !== permission),
        });
    return (
        <section>
            <h2>Device</h2>
            <div className="switches">
                <Switch
                    label="Offline"
                    isOn={!isOnline}
                    onChange={isOffline => device.setState({isOnline: !isOffline})}
                />
                {children}
                {PERMISSIONS.map(permission => (
                    <Switch
                        key={permission}
                        label={`Deny ${permission}`}
                        isOn={deniedPermissions.includes(permission)}
                        onChange={isDenied => setDenied(permission, isDenied)}
                    />
                ))}
            </div>
            <small>Light and dark follow your system’s setting.</small>
        </section>
    );
}

export function DeviceActivity({device}: {device: FakeDevice}): ReactElement {
    const {notifications, calendarEntries, shares, openedUrls, clipboardText} = useStore(device);
    const latestActions = {
        Calendar: calendarEntries[0]?.title,
        Shared: shares[0]?.message,
        Opened: openedUrls[0],
        Clipboard: clipboardText,
    };
    return (
        <section>
            <h2>On the phone</h2>
            <small>Notifications, calendar entries and shares appear here.</small>
            {notifications.slice(0, LISTED_ITEM_COUNT).map(notification => (
                <div key={notification.id} className="row message">
                    <div>
                        <strong>{notification.title}</strong>
                        <small>{notification.body}</small>
                    </div>
                    <button onClick={() => device.setState({tappedNotification: {...notification}})}>Tap</button>
                </div>
            ))}
            {Object.entries(latestActions).map(
                ([label, text]) =>
                    text && (
                        <div key={label} className="message">
                            <strong>{label}</strong>
                            <small>{text}</small>
                        </div>
                    ),
            )}
        </section>
    );
}

import {useEffect, useRef, useState, type ReactElement} from 'react';
import {createRoot} from 'react-dom/client';
import {sendDevCommand, type ServerStatus} from '../../devCommands';
import {getFunctionsUrl} from '../../environment';
import {loadFonts} from '../loadFonts';
import type {PreviewHandle} from '../previewHandle';
import {DeviceActivity, DeviceSwitches, Switch} from './DevicePanels';
import {InboxPanel} from './InboxPanel';
import {ApplicantsPanel, ClockPanel, LoginsPanel} from './ServerPanels';

const POLL_INTERVAL_MS = 1500;
const functionsUrl = getFunctionsUrl(Number(new URLSearchParams(window.location.search).get('portOffset')));

function Preview(): ReactElement {
    const frame = useRef<HTMLIFrameElement>(null);
    const [phone, setPhone] = useState<PreviewHandle>();
    const [status, setStatus] = useState<ServerStatus | null>(null);
    const [isSmall, setIsSmall] = useState(false);

    useEffect(() => {
        let timeout: ReturnType<typeof setTimeout>;
        async function pollStatus(): Promise<void> {
            setPhone(frame.current?.contentWindow?.tableleaf);
            setStatus(await sendDevCommand(functionsUrl, 'getStatus', {}).catch(() => null));
            timeout = setTimeout(pollStatus, POLL_INTERVAL_MS);
        }
        void pollStatus();
        return () => clearTimeout(timeout);
    }, []);

    return (
        <main>
            <iframe
                ref={frame}
                className="phone"
                title="Phone"
                src={`/phone${window.location.search}`}
                width={isSmall ? 320 : 390}
                height={isSmall ? 568 : 844}
            />
            <div className="column">
                <h1>Tableleaf preview</h1>
                {phone && <LoginsPanel phone={phone} />}
                {phone && (
                    <DeviceSwitches device={phone.device}>
                        <Switch label="Small phone" isOn={isSmall} onChange={setIsSmall} />
                    </DeviceSwitches>
                )}
                {phone && status && <ClockPanel phone={phone} now={status.now} functionsUrl={functionsUrl} />}
                {status && <ApplicantsPanel applicants={status.applicants} functionsUrl={functionsUrl} />}
            </div>
            <div className="column">
                <InboxPanel
                    messages={status?.inbox ?? null}
                    onOpenLink={url => phone?.device.setState({incomingLink: {url}})}
                />
                {phone && <DeviceActivity device={phone.device} />}
            </div>
        </main>
    );
}

void loadFonts().then(() => createRoot(document.getElementById('root') as HTMLElement).render(<Preview />));

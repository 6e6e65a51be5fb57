import type {ImageRequireSource} from 'react-native';
import {getAccessLevel, type AccessLevel} from '../entities/user';
import type {Session} from '../stores/sessionStore';
import type {RouteName} from './routes';

export const TABS = {
    discover: {label: 'Discover', route: 'Discover/List', icon: require('../../assets/icons/discover.png')},
    chefs: {label: 'Chefs', route: 'Chefs/Find', icon: require('../../assets/icons/chefs.png')},
    bookings: {label: 'Bookings', route: 'Bookings/List', icon: require('../../assets/icons/bookings.png')},
    work: {label: 'Work', route: 'Work/Home', icon: require('../../assets/icons/work.png')},
    status: {label: 'Status', route: 'Onboarding/Status', icon: require('../../assets/icons/status.png')},
    profile: {label: 'Profile', route: 'Profile/Home', icon: require('../../assets/icons/profile.png')},
} satisfies Record<string, {label: string; route: RouteName; icon: ImageRequireSource}>;

export type TabName = keyof typeof TABS;

export type RootName = 'launch' | 'signIn' | AccessLevel;

type Root = {route: RouteName} | {tabs: TabName[]; selectedTab: TabName};

export const ROOTS: Record<RootName, Root> = {
    launch: {route: 'App/Launch'},
    signIn: {route: 'Auth/Welcome'},
    onboarding: {route: 'Onboarding/Flow'},
    blocked: {route: 'Onboarding/Status'},
    pending: {tabs: ['discover', 'status', 'profile'], selectedTab: 'status'},
    member: {tabs: ['discover', 'chefs', 'bookings', 'profile'], selectedTab: 'discover'},
    chef: {tabs: ['discover', 'chefs', 'bookings', 'work', 'profile'], selectedTab: 'discover'},
};

export function getRootName(session: Session): RootName {
    if (session.user) {
        return getAccessLevel(session.user);
    }
    return session.status === 'signedOut' ? 'signIn' : 'launch';
}

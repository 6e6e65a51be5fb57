import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Circle} from 'react-native-maps';
import {useTheme} from '../../styles/theme';
import type {AreaMapProps} from '../nativeViews';

const METERS_PER_LATITUDE_DEGREE = 111_320;
/** The height of the map, in radii of the circle. */
const MAP_SPAN_RADII = 3;
const FILL_ALPHA_HEX = '33';

export function NativeAreaMap({latitude, longitude, radiusMeters}: AreaMapProps): ReactElement {
    const {colors, isDark} = useTheme();
    const spanDegrees = (radiusMeters * MAP_SPAN_RADII) / METERS_PER_LATITUDE_DEGREE;
    return (
        <View aria-hidden style={styles.container}>
            <MapView
                liteMode
                toolbarEnabled={false}
                userInterfaceStyle={isDark ? 'dark' : 'light'}
                region={{latitude, longitude, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees}}
                style={StyleSheet.absoluteFill}>
                <Circle
                    center={{latitude, longitude}}
                    radius={radiusMeters}
                    strokeWidth={2}
                    strokeColor={colors.primary}
                    fillColor={colors.primary + FILL_ALPHA_HEX}
                />
            </MapView>
        </View>
    );
}

const styles = StyleSheet.create({container: {...StyleSheet.absoluteFill, pointerEvents: 'none'}});

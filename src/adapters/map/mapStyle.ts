import type {MapStyleElement} from 'react-native-maps';

import type {ThemeColors} from '@/theme/tokens';

function setColor(featureType: string, elementType: string, color: string) {
  return {featureType, elementType, stylers: [{color}]};
}

function hideElement(featureType: string, elementType: string) {
  return {featureType, elementType, stylers: [{visibility: 'off'}]};
}

/** Google applies the rules in order, so the general ones come first. */
export function buildMapStyle(colors: ThemeColors): MapStyleElement[] {
  return [
    setColor('all', 'geometry', colors['map-land']),
    setColor('all', 'labels.text.fill', colors['map-label']),
    setColor('all', 'labels.text.stroke', colors['map-land']),
    setColor('administrative', 'geometry.stroke', colors['control-border']),
    setColor('landscape.man_made', 'geometry.stroke', colors.divider),
    setColor('poi.park', 'geometry', colors['map-park']),
    setColor('road', 'geometry.fill', colors['map-road']),
    setColor('road', 'geometry.stroke', colors['map-building']),
    setColor('transit.line', 'geometry', colors.divider),
    setColor('water', 'geometry', colors['map-water']),
    // Google's own places would look like pins that cannot be opened.
    hideElement('poi', 'labels'),
    hideElement('all', 'labels.icon'),
  ];
}

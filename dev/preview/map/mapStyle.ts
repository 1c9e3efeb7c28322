import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import {FONT_FAMILIES, type ThemeColors} from '@/theme/tokens';

const MAX_TILE_ZOOM = 15;

/** Selects features by the `kind` that dev/server/base_map.py gives them. */
function selectKinds(id: string, kinds: string[]) {
  const filter: ExpressionSpecification = [
    'in',
    ['get', 'kind'],
    ['literal', kinds],
  ];
  return {id, source: 'base', 'source-layer': 'features', filter};
}

function buildFill(
  kind: string,
  color: string,
  opacity = 1,
): LayerSpecification {
  return {
    ...selectKinds(kind, [kind]),
    type: 'fill',
    paint: {'fill-color': color, 'fill-opacity': opacity},
  };
}

/** `width` is in pixels at street zoom, where one pixel is about 0.9 m. */
function buildLine(
  kind: string,
  color: string,
  width: number,
): LayerSpecification {
  return {
    ...selectKinds(kind, [kind]),
    type: 'line',
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': color,
      // prettier-ignore
      'line-width': [
        'interpolate', ['exponential', 1.7], ['zoom'],
        9, width / 14,
        16, width,
        19, width * 6,
      ],
    },
  };
}

function buildLabel(
  kinds: string[],
  colors: ThemeColors,
  minzoom: number,
  layout: SymbolLayerSpecification['layout'],
): LayerSpecification {
  return {
    ...selectKinds(`${kinds.join()} label`, kinds),
    type: 'symbol',
    minzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [FONT_FAMILIES.medium],
      'text-size': 11,
      'text-padding': 12,
      ...layout,
    },
    paint: {
      'text-color': colors['map-label'],
      'text-halo-color': colors['map-land'],
      'text-halo-width': 1,
    },
  };
}

/** The style has no `glyphs`, so labels use the page's fonts. */
export function buildMapStyle(colors: ThemeColors): StyleSpecification {
  const alongLine = {
    'symbol-placement': 'line',
    'symbol-spacing': 420,
  } as const;
  return {
    version: 8,
    transition: {duration: 0},
    sources: {
      base: {
        type: 'vector',
        tiles: [`${window.location.origin}/dev/tiles/{z}/{x}/{y}`],
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: {'background-color': colors['map-land']},
      },
      {...buildFill('builtUp', colors['map-building'], 0.6), maxzoom: 14},
      buildFill('park', colors['map-park']),
      buildFill('water', colors['map-water']),
      buildLine('river', colors['map-water'], 10),
      buildFill('square', colors['map-road']),
      buildFill('building', colors['map-building']),
      buildLine('railway', colors.divider, 2.5),
      buildLine('alley', colors['map-road'], 4.5),
      buildLine('street', colors['map-road'], 7),
      buildLine('mainStreet', colors['map-road'], 11),
      buildLine('majorRoad', colors['map-road'], 14),

      buildLabel(['street', 'alley'], colors, 15.5, {
        ...alongLine,
        'text-size': 10,
      }),
      buildLabel(['mainStreet', 'majorRoad', 'river'], colors, 13.5, alongLine),
      buildLabel(['park', 'square'], colors, 15, {'text-max-width': 7}),
      {
        ...buildLabel(['city', 'town', 'village'], colors, 0, {
          'text-size': 15,
        }),
        maxzoom: 14,
      },
    ],
  };
}

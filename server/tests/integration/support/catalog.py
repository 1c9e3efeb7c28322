"""An OpenStreetMap file with a row of cafés."""

PLACE_COUNT = 90
LATITUDE = 46.4983
FIRST_LONGITUDE = 11.3548
BBOX = "11.3541,46.4961,11.3641,46.5011"
PROXIMITY = "46.498,11.355"


def write_osm_file(path):
    nodes = [
        f'<node id="{index + 1}" version="1" lat="{LATITUDE}"'
        f' lon="{FIRST_LONGITUDE + index * 0.0001:.4f}">'
        f'<tag k="amenity" v="cafe"/><tag k="name" v="Pasticceria {index + 1}"/></node>'
        for index in range(PLACE_COUNT)
    ]
    path.write_text(f'<osm version="0.6">{"".join(nodes)}</osm>')

"""A small fictional catalog: two distant Italian towns, and a few objects in other scripts."""

import osmium

from varco.catalog.service import import_catalog

ALTAVILLA = (46.0, 11.0)
PORTOSECCO = (44.0, 12.0)
ABROAD = (35.0, 30.0)


def build_node(centre, offset, **tags):
    """Return a node `offset` times 111 m north of `centre`. In a tag's key, `_` stands for `:`."""
    location = (centre[1], centre[0] + offset / 1000)
    return location, {key.replace("_", ":"): value for key, value in tags.items()}


def build_address(centre, offset, street, number, **tags):
    return build_node(centre, offset, addr_street=street, addr_housenumber=number, **tags)


def import_nodes(directory, nodes, region_name="test"):
    path = directory / f"{region_name}.osm"
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for node_id, (location, tags) in enumerate(nodes, start=1):
            writer.add_node(osmium.osm.mutable.Node(id=node_id, location=location, tags=tags))
    import_catalog(path, region_name)


NODES = [
    build_node(ALTAVILLA, 0, place="town", name="Altavilla - Hochdorf"),
    build_address(ALTAVILLA, 1, "Via Roma - Romstraße", "10"),
    build_address(ALTAVILLA, 2, "Via Roma - Romstraße", "10/a"),
    build_address(ALTAVILLA, 3, "Via Roma - Romstraße", "40/5"),
    build_address(ALTAVILLA, 4, "Via Roma - Romstraße", "40"),
    build_address(ALTAVILLA, 5, "Via Roma - Romstraße", "14-16"),
    build_address(ALTAVILLA, 6, "Via Roma - Romstraße", "7 bis"),
    build_address(ALTAVILLA, 7, "Via Giuseppe Verdi", "4"),
    build_address(ALTAVILLA, 8, "Via Venti Settembre", "12"),
    build_address(ALTAVILLA, 9, "Via IV Novembre", "20"),
    build_address(ALTAVILLA, 10, "Corso della Libertà", "22"),
    build_address(ALTAVILLA, 11, "Piazza Sant'Anna", "3"),
    build_address(ALTAVILLA, 12, "Via San Rocco", "2"),
    build_address(ALTAVILLA, 13, "Via Portosecco", "5"),
    build_address(ALTAVILLA, 14, "Via Mazzini", "8"),
    build_node(ALTAVILLA, 1, amenity="cafe", name="Caffè dell’Orologio"),
    build_node(ALTAVILLA, 2, shop="pastry", name="Antica Pasticceria Bellini"),
    build_node(ALTAVILLA, 3, amenity="pharmacy", name="All'Angelo"),
    build_address(ALTAVILLA, 20, "Via Mazzini", "30", amenity="pharmacy", name="Salus"),
    build_node(ALTAVILLA, 4, amenity="toilets", wheelchair="no"),
    build_node(ALTAVILLA, 15, amenity="toilets"),
    build_node(ALTAVILLA, 16, amenity="toilets", wheelchair="yes"),
    build_node(ALTAVILLA, 17, amenity="restaurant", name="Pizzeria Scalini", wheelchair="no"),
    build_node(ALTAVILLA, 18, amenity="restaurant", name="Pizzeria Piana", wheelchair="yes"),
    build_node(ALTAVILLA, 19, amenity="community_centre", name="Unione Disabili"),
    build_node(ALTAVILLA, 5, shop="clothes", name="B&Z"),
    build_node(ALTAVILLA, 6, amenity="bar", name="Bar 900"),
    build_node(ALTAVILLA, 7, amenity="school", name="Liceo Scientifico Volterra"),
    build_node(ALTAVILLA, 8, shop="bakery", name="Bäckerei Müller"),
    build_node(ALTAVILLA, 9, amenity="post_office", name="Recapito Uno"),
    build_node(ALTAVILLA, 10, amenity="restaurant", name="Da Gino"),
    build_node(ALTAVILLA, 11, amenity="bar", name="Rosa"),
    build_node(ALTAVILLA, -40, place="village", name="Pianello"),
    build_address(ALTAVILLA, -41, "Via Roma", "10", addr_city="Pianello"),
    build_node(PORTOSECCO, 0, place="city", name="Portosecco"),
    build_address(PORTOSECCO, 1, "Via Roma", "10"),
    build_node(PORTOSECCO, 2, amenity="pharmacy", name="Del Porto"),
    build_node(PORTOSECCO, 3, shop="clothes", name="B&Z"),
    build_node(PORTOSECCO, 4, tourism="museum", name="Museo del Mare", name_en="Sea Museum"),
    build_node(PORTOSECCO, 200, place="village", name="San Vito sul Lago"),
    build_address(PORTOSECCO, 201, "Via Roma", "10"),
    build_address(ABROAD, 1, "улица Берёзовая", "12б"),
    build_address(ABROAD, 2, "West 5th Street", "221B"),
    build_node(ABROAD, 3, addr_place="青葉町", addr_housenumber="3-14"),
    build_node(ABROAD, 4, amenity="cafe", name="Καφενείο Ήλιος"),
    build_node(ABROAD, 5, amenity="library", name="青葉中央図書館"),
    build_node(ABROAD, 6, amenity="restaurant", name="مَطعم النخيل"),
    build_node(ABROAD, 7, amenity="restaurant", name="ร้านอาหารริมน้ำ"),
    build_node(ABROAD, 8, shop="books", name="किताब महल"),
    build_node(ABROAD, 9, amenity="cafe", name="Żółta Łódka"),
    build_node(ABROAD, 10, amenity="cafe", name="바다 카페"),
]

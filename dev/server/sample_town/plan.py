"""The fixed features of the sample region, in metres east and north of Valserena's centre."""
# ruff: noqa: E501

from dataclasses import dataclass
from itertools import pairwise
from typing import cast

from shapely import LineString, Point, Polygon

Coordinates = tuple[float, float]

ORIGIN_LAT = 43.2100
ORIGIN_LNG = 11.9300


@dataclass(frozen=True)
class Street:
    name: str
    highway: str
    line: LineString


@dataclass(frozen=True)
class Settlement:
    name: str
    kind: str
    centre: Point
    boundary: Polygon
    core_radius: float
    place_count: int
    main_streets: list[Street]
    # The block that contains each point is left unbuilt and takes the name.
    squares: dict[str, Coordinates]
    parks: dict[str, Coordinates]


def smooth_line(*points: Coordinates) -> LineString:
    """Return a curve through the end points, with corners cut by Chaikin's algorithm."""
    vertices = list(points)
    for _ in range(3):
        inner = [
            (x0 + (x1 - x0) * ratio, y0 + (y1 - y0) * ratio)
            for (x0, y0), (x1, y1) in pairwise(vertices)
            for ratio in (0.25, 0.75)
        ]
        vertices = [vertices[0], *inner, vertices[-1]]
    return LineString(vertices)


def smooth_polygon(*points: Coordinates) -> Polygon:
    return cast(Polygon, Polygon(points).buffer(-60).buffer(60))


def build_street(name: str, highway: str, *points: Coordinates) -> Street:
    return Street(name, highway, smooth_line(*points))


# fmt: off
RIVER_NAME = "Fiume Sereno"
RIVER = smooth_line(
    (-4200, -1500), (-2600, -700), (-1500, -760), (-800, -520), (-380, -440), (-60, -290),
    (190, -150), (470, -190), (760, -60), (1300, 240), (2400, 100), (4200, 900), (7000, -1500),
    (10300, -4300),
)
RIVER_AREA = cast(Polygon, RIVER.buffer(17))
LAKE_NAME = "Lago Sereno"
LAKE = smooth_polygon((10000, -4350), (10500, -3900), (11500, -3950), (11900, -4500), (11200, -4750), (10400, -4700))
RAILWAY = smooth_line((-4200, -2100), (-1500, -1080), (-300, -760), (600, -620), (1700, -640), (5000, -1800))
WOODS = [
    smooth_polygon((-2300, 500), (-1250, 520), (-900, 1100), (-300, 1350), (-500, 2300), (-2100, 1900)),
    smooth_polygon((900, 1000), (1500, 600), (2600, 900), (2300, 2100), (1100, 1900)),
    smooth_polygon((-900, -1350), (500, -1200), (1500, -1500), (700, -2400), (-1100, -2200)),
    smooth_polygon((-4900, 5000), (-3900, 5500), (-3000, 5450), (-3300, 6500), (-4800, 6300)),
]
COUNTRY_ROADS = [
    build_street("Strada Provinciale del Borgo", "secondary", (-420, 1000), (-700, 1900), (-2000, 2600), (-2500, 4000), (-3380, 4720)),
    build_street("Strada Provinciale del Lago", "secondary", (1080, -420), (2400, -500), (5000, -1200), (8000, -3900), (10250, -5060)),
    build_street("Strada Statale della Valle", "secondary", (-1120, 60), (-2000, -100), (-3000, -500), (-4200, -1100)),
    build_street("Strada delle Vigne", "tertiary", (1000, 620), (1700, 520), (2800, 620), (4100, 1300)),
]

VALSERENA = Settlement(
    name="Valserena",
    kind="town",
    centre=Point(0, 0),
    boundary=smooth_polygon(
        (-1050, 80), (-860, 620), (-420, 930), (250, 960), (800, 720), (1060, 250), (1020, -480),
        (520, -900), (-200, -1020), (-880, -720),
    ),
    core_radius=470,
    place_count=470,
    main_streets=[
        build_street("Corso Garibaldi", "tertiary", (-1120, 60), (-700, 150), (-330, 130), (0, 0), (250, 40), (560, 330), (1000, 620)),
        build_street("Via del Ponte", "tertiary", (0, 0), (45, -110), (110, -260), (150, -480), (190, -660), (300, -1010)),
        build_street("Via dei Tigli", "tertiary", (0, 0), (22, 110), (-8, 240), (-90, 430), (-260, 700), (-420, 1000)),
        build_street("Viale delle Mura", "secondary", (-400, -790), (-420, -420), (-520, -60), (-430, 330), (-130, 520), (260, 470), (490, 190), (520, -200), (600, -470), (1080, -420)),
        build_street("Via Roma", "tertiary", (208, 60), (230, 250), (250, 470), (420, 740), (470, 960)),
        build_street("Viale della Stazione", "secondary", (-960, -760), (-410, -680), (160, -560), (680, -450)),
        build_street("Via San Francesco", "residential", (-200, 85), (-230, -90), (-330, -230), (-640, -300), (-1050, -330)),
        build_street("Viale Europa", "tertiary", (-800, -900), (-830, -300), (-800, 330), (-420, 740), (200, 790), (700, 560), (850, 100), (840, -440)),
    ],
    squares={"Piazza Grande": (-75, -105), "Piazza del Duomo": (-130, 215), "Piazza delle Erbe": (330, 40), "Piazza della Stazione": (110, -625)},
    parks={
        "Giardini del Sereno": (-60, -365), "Parco delle Rimembranze": (-600, 330), "Orto dei Semplici": (130, 330),
        "Parco della Rocca": (60, 620), "Parco Fluviale": (660, -180), "Giardino dei Poeti": (-560, -390),
    },
)
BORGO_ALTO = Settlement(
    name="Borgo Alto",
    kind="village",
    centre=Point(-3600, 5000),
    boundary=smooth_polygon((-3900, 4950), (-3760, 5260), (-3420, 5240), (-3300, 4920), (-3560, 4740)),
    core_radius=140,
    place_count=16,
    main_streets=[
        build_street("Via Roma", "tertiary", (-3380, 4720), (-3520, 4930), (-3640, 5040), (-3760, 5320)),
        build_street("Via del Castello", "residential", (-3950, 4880), (-3620, 4990), (-3280, 5130)),
    ],
    squares={"Piazza del Borgo": (-3590, 5050)},
    parks={},
)
PIAN_DEL_LAGO = Settlement(
    name="Pian del Lago",
    kind="village",
    centre=Point(10650, -5000),
    boundary=smooth_polygon((10300, -4800), (11000, -4820), (11020, -5150), (10650, -5280), (10320, -5180)),
    core_radius=90,
    place_count=12,
    main_streets=[build_street("Viale Roma", "secondary", (10250, -5060), (10650, -4980), (11080, -5020))],
    squares={},
    parks={"Giardini del Lago": (10650, -4850)},
)
# fmt: on
SETTLEMENTS = [VALSERENA, BORGO_ALTO, PIAN_DEL_LAGO]

"""Reviewable categories and the OpenStreetMap tags that select them."""

from collections.abc import Mapping
from enum import StrEnum


class Category(StrEnum):
    FOOD_AND_DRINK = "foodAndDrink"
    SHOPS = "shops"
    LODGING = "lodging"
    HEALTH = "health"
    CULTURE = "culture"
    TRANSPORT = "transport"
    PUBLIC_OFFICES = "publicOffices"
    LEISURE = "leisure"


class Subcategory(StrEnum):
    RESTAURANT = "restaurant"
    CAFE = "cafe"
    BAR = "bar"
    PUB = "pub"
    FAST_FOOD = "fastFood"
    ICE_CREAM = "iceCream"
    BAKERY = "bakery"
    PASTRY_SHOP = "pastryShop"
    OTHER_FOOD_AND_DRINK = "otherFoodAndDrink"
    SUPERMARKET = "supermarket"
    GROCERY = "grocery"
    GREENGROCER = "greengrocer"
    BUTCHER = "butcher"
    WINE_SHOP = "wineShop"
    MARKET = "market"
    SHOPPING_CENTRE = "shoppingCentre"
    CLOTHES_SHOP = "clothesShop"
    SHOE_SHOP = "shoeShop"
    JEWELLER = "jeweller"
    BOOKSHOP = "bookshop"
    NEWSAGENT = "newsagent"
    STATIONER = "stationer"
    TOBACCONIST = "tobacconist"
    FLORIST = "florist"
    HAIRDRESSER = "hairdresser"
    BEAUTY_SHOP = "beautyShop"
    OPTICIAN = "optician"
    ELECTRONICS_SHOP = "electronicsShop"
    HARDWARE_SHOP = "hardwareShop"
    FURNITURE_SHOP = "furnitureShop"
    SPORTS_SHOP = "sportsShop"
    GIFT_SHOP = "giftShop"
    LAUNDRY = "laundry"
    TRAVEL_AGENCY = "travelAgency"
    VEHICLE_SHOP = "vehicleShop"
    BANK = "bank"
    OTHER_SHOP = "otherShop"
    HOTEL = "hotel"
    GUEST_HOUSE = "guestHouse"
    HOSTEL = "hostel"
    APARTMENT = "apartment"
    CAMPSITE = "campsite"
    OTHER_LODGING = "otherLodging"
    PHARMACY = "pharmacy"
    HOSPITAL = "hospital"
    CLINIC = "clinic"
    DOCTOR = "doctor"
    DENTIST = "dentist"
    PHYSIOTHERAPIST = "physiotherapist"
    MEDICAL_SUPPLY_SHOP = "medicalSupplyShop"
    VETERINARIAN = "veterinarian"
    OTHER_HEALTH = "otherHealth"
    MUSEUM = "museum"
    GALLERY = "gallery"
    THEATRE = "theatre"
    CINEMA = "cinema"
    LIBRARY = "library"
    PLACE_OF_WORSHIP = "placeOfWorship"
    ATTRACTION = "attraction"
    OTHER_CULTURE = "otherCulture"
    TRAIN_STATION = "trainStation"
    METRO_STATION = "metroStation"
    BUS_STATION = "busStation"
    FERRY_TERMINAL = "ferryTerminal"
    CABLE_CAR_STATION = "cableCarStation"
    AIRPORT = "airport"
    OTHER_TRANSPORT = "otherTransport"
    TOWN_HALL = "townHall"
    POST_OFFICE = "postOffice"
    POLICE = "police"
    COURTHOUSE = "courthouse"
    COMMUNITY_CENTRE = "communityCentre"
    TOURIST_OFFICE = "touristOffice"
    PUBLIC_TOILET = "publicToilet"
    OTHER_PUBLIC_OFFICE = "otherPublicOffice"
    PARK = "park"
    PLAYGROUND = "playground"
    SPORTS_CENTRE = "sportsCentre"
    GYM = "gym"
    SWIMMING_POOL = "swimmingPool"
    STADIUM = "stadium"
    BEACH = "beach"
    NIGHTCLUB = "nightclub"
    ZOO = "zoo"
    OTHER_LEISURE = "otherLeisure"


# Each selector is `key=value`, with alternative values separated by `|`.
TAG_SELECTORS: dict[Category, dict[Subcategory, str]] = {
    Category.FOOD_AND_DRINK: {
        Subcategory.RESTAURANT: "amenity=restaurant",
        Subcategory.CAFE: "amenity=cafe",
        Subcategory.BAR: "amenity=bar",
        Subcategory.PUB: "amenity=pub|biergarten",
        Subcategory.FAST_FOOD: "amenity=fast_food",
        Subcategory.ICE_CREAM: "amenity=ice_cream shop=ice_cream",
        Subcategory.BAKERY: "shop=bakery",
        Subcategory.PASTRY_SHOP: "shop=pastry|confectionery|chocolate",
        Subcategory.OTHER_FOOD_AND_DRINK: "amenity=food_court",
    },
    Category.SHOPS: {
        Subcategory.SUPERMARKET: "shop=supermarket",
        Subcategory.GROCERY: "shop=convenience|deli|grocery|food|cheese|dairy|pasta|farm",
        Subcategory.GREENGROCER: "shop=greengrocer",
        Subcategory.BUTCHER: "shop=butcher",
        Subcategory.WINE_SHOP: "shop=wine|alcohol|beverages",
        Subcategory.MARKET: "amenity=marketplace",
        Subcategory.SHOPPING_CENTRE: "shop=mall|department_store",
        Subcategory.CLOTHES_SHOP: "shop=clothes|boutique|fashion",
        Subcategory.SHOE_SHOP: "shop=shoes",
        Subcategory.JEWELLER: "shop=jewelry|watches",
        Subcategory.BOOKSHOP: "shop=books",
        Subcategory.NEWSAGENT: "shop=newsagent|kiosk",
        Subcategory.STATIONER: "shop=stationery|copyshop",
        Subcategory.TOBACCONIST: "shop=tobacco",
        Subcategory.FLORIST: "shop=florist|garden_centre",
        Subcategory.HAIRDRESSER: "shop=hairdresser",
        Subcategory.BEAUTY_SHOP: "shop=beauty|cosmetics|perfumery|chemist",
        Subcategory.OPTICIAN: "shop=optician",
        Subcategory.ELECTRONICS_SHOP: "shop=electronics|computer|mobile_phone",
        Subcategory.HARDWARE_SHOP: "shop=hardware|doityourself",
        Subcategory.FURNITURE_SHOP: "shop=furniture|interior_decoration|houseware",
        Subcategory.SPORTS_SHOP: "shop=sports|outdoor|bicycle",
        Subcategory.GIFT_SHOP: "shop=gift|toys",
        Subcategory.LAUNDRY: "shop=laundry|dry_cleaning",
        Subcategory.TRAVEL_AGENCY: "shop=travel_agency",
        Subcategory.VEHICLE_SHOP: "shop=car|car_repair|car_parts|motorcycle|tyres",
        Subcategory.BANK: "amenity=bank",
        Subcategory.OTHER_SHOP: "",
    },
    Category.LODGING: {
        Subcategory.HOTEL: "tourism=hotel|motel",
        Subcategory.GUEST_HOUSE: "tourism=guest_house",
        Subcategory.HOSTEL: "tourism=hostel",
        Subcategory.APARTMENT: "tourism=apartment|chalet",
        Subcategory.CAMPSITE: "tourism=camp_site|caravan_site",
        Subcategory.OTHER_LODGING: "tourism=alpine_hut|wilderness_hut",
    },
    Category.HEALTH: {
        Subcategory.PHARMACY: "amenity=pharmacy healthcare=pharmacy",
        Subcategory.HOSPITAL: "amenity=hospital healthcare=hospital",
        Subcategory.CLINIC: "amenity=clinic healthcare=clinic|centre",
        Subcategory.DOCTOR: "amenity=doctors healthcare=doctor",
        Subcategory.DENTIST: "amenity=dentist healthcare=dentist",
        Subcategory.PHYSIOTHERAPIST: "healthcare=physiotherapist|rehabilitation",
        Subcategory.MEDICAL_SUPPLY_SHOP: "shop=medical_supply|hearing_aids",
        Subcategory.VETERINARIAN: "amenity=veterinary",
        Subcategory.OTHER_HEALTH: "",
    },
    Category.CULTURE: {
        Subcategory.MUSEUM: "tourism=museum",
        Subcategory.GALLERY: "tourism=gallery",
        Subcategory.THEATRE: "amenity=theatre|concert_hall|music_venue",
        Subcategory.CINEMA: "amenity=cinema|planetarium",
        Subcategory.LIBRARY: "amenity=library",
        Subcategory.PLACE_OF_WORSHIP: "amenity=place_of_worship|monastery",
        Subcategory.ATTRACTION: "tourism=attraction",
        Subcategory.OTHER_CULTURE: "amenity=arts_centre|exhibition_centre|conference_centre",
    },
    Category.TRANSPORT: {
        Subcategory.TRAIN_STATION: "railway=station|halt",
        Subcategory.METRO_STATION: "",
        Subcategory.BUS_STATION: "amenity=bus_station",
        Subcategory.FERRY_TERMINAL: "amenity=ferry_terminal",
        Subcategory.CABLE_CAR_STATION: "aerialway=station",
        Subcategory.AIRPORT: "aeroway=aerodrome|terminal",
        Subcategory.OTHER_TRANSPORT: "public_transport=station",
    },
    Category.PUBLIC_OFFICES: {
        Subcategory.TOWN_HALL: "amenity=townhall",
        Subcategory.POST_OFFICE: "amenity=post_office",
        Subcategory.POLICE: "amenity=police",
        Subcategory.COURTHOUSE: "amenity=courthouse",
        Subcategory.COMMUNITY_CENTRE: "amenity=community_centre|social_centre",
        Subcategory.TOURIST_OFFICE: "",
        Subcategory.PUBLIC_TOILET: "amenity=toilets",
        Subcategory.OTHER_PUBLIC_OFFICE: "office=government|diplomatic amenity=public_building",
    },
    Category.LEISURE: {
        Subcategory.PARK: "leisure=park|garden",
        Subcategory.PLAYGROUND: "leisure=playground",
        Subcategory.SPORTS_CENTRE: "leisure=sports_centre|sports_hall|ice_rink|golf_course",
        Subcategory.GYM: "leisure=fitness_centre",
        Subcategory.SWIMMING_POOL: "leisure=swimming_pool|water_park amenity=public_bath",
        Subcategory.STADIUM: "leisure=stadium",
        Subcategory.BEACH: "leisure=beach_resort",
        Subcategory.NIGHTCLUB: "amenity=nightclub",
        Subcategory.ZOO: "tourism=zoo|aquarium",
        Subcategory.OTHER_LEISURE: "tourism=theme_park amenity=casino leisure=bowling_alley"
        "|amusement_arcade|escape_game|miniature_golf|dance|sauna|marina|horse_riding",
    },
}

CATEGORY_BY_SUBCATEGORY = {
    subcategory: category
    for category, selectors in TAG_SELECTORS.items()
    for subcategory in selectors
}

SUBCATEGORY_BY_TAG = {
    (key, value): subcategory
    for selectors in TAG_SELECTORS.values()
    for subcategory, selector in selectors.items()
    for key, values in (term.split("=") for term in selector.split())
    for value in values.split("|")
}

# In order of precedence: a church tagged as an attraction is a place of worship.
CATEGORY_KEYS = (
    "railway",
    "amenity",
    "shop",
    "healthcare",
    "tourism",
    "leisure",
    "office",
    "aerialway",
    "aeroway",
    "public_transport",
)

FALLBACK_BY_KEY = {"shop": Subcategory.OTHER_SHOP, "healthcare": Subcategory.OTHER_HEALTH}
INACTIVE_VALUES = frozenset({"no", "vacant", "disused", "closed"})


def classify_tags(tags: Mapping[str, str]) -> Subcategory | None:
    """Return the subcategory that `tags` select, or None if the object is not reviewable."""
    if tags.get("disused") == "yes" or tags.get("abandoned") == "yes":
        return None
    subcategory = _match_tags(tags)
    if subcategory is Subcategory.PUBLIC_TOILET and tags.get("access") in ("private", "no"):
        return None
    if subcategory is Subcategory.TRAIN_STATION and tags.get("station") == "subway":
        return Subcategory.METRO_STATION
    if subcategory is Subcategory.OTHER_TRANSPORT and _is_bus_or_tram_stop(tags):
        return None
    if tags.get("tourism") == "information" and tags.get("information") == "office":
        return subcategory or Subcategory.TOURIST_OFFICE
    return subcategory


def _match_tags(tags: Mapping[str, str]) -> Subcategory | None:
    for key in CATEGORY_KEYS:
        if key not in tags:
            continue
        value = tags[key].partition(";")[0].strip().lower()
        subcategory = SUBCATEGORY_BY_TAG.get((key, value), FALLBACK_BY_KEY.get(key))
        if subcategory and value not in INACTIVE_VALUES:
            return subcategory
    return None


def _is_bus_or_tram_stop(tags: Mapping[str, str]) -> bool:
    return tags.get("highway") == "bus_stop" or tags.get("railway") == "tram_stop"

"""What people call each kind of place, in Italian, English and German."""

import itertools

from varco.catalog.categories import Subcategory as Kind
from varco.search import costs
from varco.search.normalization import split_words
from varco.search.terms import Term

MIN_PREFIX_LENGTH = 4

PHRASES_BY_KINDS: dict[tuple[Kind, ...], str] = {
    (Kind.RESTAURANT,): "ristorante, ristoranti, restaurant, restaurants",
    (Kind.CAFE, Kind.BAR): "bar, caffè, caffetteria, cafe, coffee, coffee shop",
    (Kind.PUB,): "pub, birreria",
    (Kind.FAST_FOOD,): "fast food, imbiss",
    (Kind.ICE_CREAM,): "gelateria, gelato, ice cream, eisdiele",
    (Kind.BAKERY,): "panetteria, panificio, fornaio, bakery, bäckerei",
    (Kind.PASTRY_SHOP,): "pasticceria, pastry shop, konditorei",
    (Kind.SUPERMARKET,): "supermercato, supermercati, supermarket, supermarkt",
    (Kind.GROCERY,): "alimentari, minimarket, grocery, groceries",
    (Kind.GREENGROCER,): "fruttivendolo, ortofrutta, greengrocer",
    (Kind.BUTCHER,): "macelleria, macellaio, butcher, metzgerei",
    (Kind.WINE_SHOP,): "enoteca, wine shop",
    (Kind.MARKET,): "mercato, market, markt",
    (Kind.SHOPPING_CENTRE,): "centro commerciale, shopping centre, shopping center, mall",
    (Kind.CLOTHES_SHOP,): "abbigliamento, vestiti, clothes, clothes shop",
    (Kind.SHOE_SHOP,): "scarpe, calzature, shoes, shoe shop",
    (Kind.JEWELLER,): "gioielleria, jeweller, jewelry",
    (Kind.BOOKSHOP,): "libreria, bookshop, bookstore, buchhandlung",
    (Kind.NEWSAGENT,): "edicola, giornalaio, newsagent",
    (Kind.STATIONER,): "cartoleria, stationer",
    (Kind.TOBACCONIST,): "tabaccheria, tabaccaio, tabacchi, tobacconist",
    (Kind.FLORIST,): "fioraio, fiorista, florist",
    (Kind.HAIRDRESSER,): "parrucchiere, barbiere, hairdresser, barber, friseur",
    (Kind.BEAUTY_SHOP,): "estetista, profumeria, beauty shop",
    (Kind.OPTICIAN,): "ottico, ottica, optician",
    (Kind.ELECTRONICS_SHOP,): "elettronica, electronics",
    (Kind.HARDWARE_SHOP,): "ferramenta, hardware",
    (Kind.FURNITURE_SHOP,): "arredamento, mobili, furniture",
    (Kind.SPORTS_SHOP,): "articoli sportivi, sports shop",
    (Kind.GIFT_SHOP,): "regali, souvenir, gift shop",
    (Kind.LAUNDRY,): "lavanderia, laundry",
    (Kind.TRAVEL_AGENCY,): "agenzia viaggi, agenzia di viaggi, travel agency",
    (Kind.VEHICLE_SHOP,): "meccanico, autofficina, car repair",
    (Kind.BANK,): "banca, banche, bancomat, bank",
    (Kind.HOTEL,): "albergo, alberghi, hotel, hotels",
    (Kind.GUEST_HOUSE,): "pensione, affittacamere, b&b, bed and breakfast, guest house",
    (Kind.HOSTEL,): "ostello, hostel",
    (Kind.APARTMENT,): "appartamento, casa vacanze, apartment",
    (Kind.CAMPSITE,): "campeggio, camping, campsite",
    (Kind.PHARMACY,): "farmacia, farmacie, pharmacy, pharmacies, chemist, apotheke",
    (Kind.HOSPITAL,): "ospedale, ospedali, hospital, krankenhaus",
    (Kind.CLINIC,): "clinica, poliambulatorio, clinic",
    (Kind.DOCTOR,): "medico, dottore, ambulatorio, doctor, arzt",
    (Kind.DENTIST,): "dentista, dentist, zahnarzt",
    (Kind.PHYSIOTHERAPIST,): "fisioterapia, fisioterapista, physiotherapist",
    (Kind.MEDICAL_SUPPLY_SHOP,): "sanitaria, ortopedia, medical supplies",
    (Kind.VETERINARIAN,): "veterinario, vet, veterinarian, tierarzt",
    (Kind.MUSEUM,): "museo, musei, museum, museums",
    (Kind.GALLERY,): "galleria d'arte, gallery, art gallery",
    (Kind.THEATRE,): "teatro, teatri, theatre, theater",
    (Kind.CINEMA,): "cinema, kino",
    (Kind.LIBRARY,): "biblioteca, library, bibliothek",
    (Kind.PLACE_OF_WORSHIP,): "chiesa, chiese, luogo di culto, church, place of worship, kirche",
    (Kind.ATTRACTION,): "attrazione, attrazioni, attraction, attractions",
    (Kind.TRAIN_STATION, Kind.METRO_STATION, Kind.BUS_STATION): "stazione, stazioni, station",
    (Kind.TRAIN_STATION,): "treno, stazione ferroviaria, stazione dei treni, train, train station,"
    " railway station, bahnhof",
    (Kind.METRO_STATION,): "metro, metropolitana, metro station, subway, underground",
    (Kind.BUS_STATION,): "autostazione, stazione autobus, bus station",
    (Kind.FERRY_TERMINAL,): "traghetto, imbarcadero, ferry",
    (Kind.CABLE_CAR_STATION,): "funivia, cable car, seilbahn",
    (Kind.AIRPORT,): "aeroporto, airport, flughafen",
    (Kind.TOWN_HALL,): "municipio, comune, town hall, city hall, rathaus",
    (Kind.POST_OFFICE,): "posta, poste, ufficio postale, post office, postamt",
    (Kind.POLICE,): "polizia, police, polizei",
    (Kind.COURTHOUSE,): "tribunale, courthouse",
    (Kind.COMMUNITY_CENTRE,): "centro civico, community centre",
    (Kind.TOURIST_OFFICE,): "ufficio turistico, tourist office, tourist information",
    (Kind.PUBLIC_TOILET,): "bagno, bagni, bagno pubblico, bagni pubblici, servizi igienici,"
    " toilette, toilet, toilets, public toilet, public toilets, restroom, bathroom, wc",
    (Kind.PARK,): "parco, parchi, giardini, park",
    (Kind.PLAYGROUND,): "parco giochi, playground, spielplatz",
    (Kind.SPORTS_CENTRE,): "centro sportivo, sports centre",
    (Kind.GYM,): "palestra, gym",
    (Kind.SWIMMING_POOL,): "piscina, swimming pool, pool, schwimmbad",
    (Kind.STADIUM,): "stadio, stadium",
    (Kind.BEACH,): "spiaggia, beach",
    (Kind.NIGHTCLUB,): "discoteca, nightclub",
    (Kind.ZOO,): "zoo, acquario, aquarium",
}

KINDS_BY_PHRASE = {
    tuple(split_words(phrase)): kinds
    for kinds, phrases in PHRASES_BY_KINDS.items()
    for phrase in phrases.split(",")
}

KIND_WORDS = frozenset(word for phrase in KINDS_BY_PHRASE for word in phrase)
MAX_PHRASE_LENGTH = max(map(len, KINDS_BY_PHRASE))


def _index_unfinished_phrases() -> dict[tuple[str, ...], set[Kind]]:
    kinds_by_prefix: dict[tuple[str, ...], set[Kind]] = {}
    for (*leading_words, last_word), kinds in KINDS_BY_PHRASE.items():
        for end in range(1 if leading_words else MIN_PREFIX_LENGTH, len(last_word)):
            kinds_by_prefix.setdefault((*leading_words, last_word[:end]), set()).update(kinds)
    return kinds_by_prefix


KINDS_BY_UNFINISHED_PHRASE = _index_unfinished_phrases()


def match_kind_phrase(terms: tuple[Term, ...]) -> tuple[tuple[Kind, ...], float]:
    """Return the subcategories that `terms` name, if any, and the cost of the match."""
    choices = [[word for word in term.word_costs if word in KIND_WORDS] for term in terms]
    options = [
        (
            sum(term.word_costs[word] for term, word in zip(terms, phrase, strict=True)),
            KINDS_BY_PHRASE[phrase],
        )
        for phrase in itertools.product(*choices)
        if phrase in KINDS_BY_PHRASE
    ]
    unfinished_kinds = KINDS_BY_UNFINISHED_PHRASE.get(tuple(term.text for term in terms))
    if unfinished_kinds and terms[-1].is_last:
        options.append((costs.UNFINISHED_KIND, tuple(sorted(unfinished_kinds))))
    cost, kinds = min(options, default=(0.0, ()))
    return kinds, cost

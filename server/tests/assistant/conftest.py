import pytest

from salpa.assistant.gazetteer import Gazetteer, Place
from salpa.catalogue.enums import Region

DESTINATIONS = [
    (Region.RED_SEA_EGYPT, "egypt", "Egitto, Egypt"),
    (Region.RED_SEA_EGYPT, "egypt/sharm-el-sheikh", "Sharm el-Sheikh"),
    (Region.RED_SEA_EGYPT, "egypt/marsa-alam", "Marsa Alam"),
    (Region.MEDITERRANEAN, "greece", "Grecia, Greece"),
    (Region.MEDITERRANEAN, "greece/crete", "Creta, Crete"),
    (Region.MEDITERRANEAN, "greece/rhodes", "Rodi, Rhodes"),
    (Region.CANARIES_BALEARICS, "balearics", "Baleari, Balearics, Spagna, Spain"),
    (Region.CANARIES_BALEARICS, "balearics/majorca", "Maiorca"),
    (Region.CANARIES_BALEARICS, "canaries", "Canarie, Canary Islands, Spagna, Spain"),
    (Region.CANARIES_BALEARICS, "canaries/tenerife", "Tenerife"),
    (Region.INDIAN_OCEAN, "maldives", "Maldive, Maldives"),
    (Region.INDIAN_OCEAN, "tanzania", "Tanzania"),
    (Region.INDIAN_OCEAN, "tanzania/zanzibar", "Zanzibar"),
    (Region.CARIBBEAN, "mexico", "Messico, Mexico"),
    (Region.CARIBBEAN, "mexico/cancun", "Cancún"),
    (Region.CAPE_VERDE, "cape-verde", "Capo Verde, Cape Verde"),
    (Region.TUNISIA, "tunisia", "Tunisia"),
    (Region.ITALY, "italy", "Italia, Italy"),
    (Region.ITALY, "italy/sardinia", "Sardegna, Sardinia"),
]
LATITUDE_BY_COUNTRY_ID = {
    "balearics": 39.5,
    "canaries": 28.4,
    "cape-verde": 16.0,
    "egypt": 26.8,
    "greece": 37.5,
    "italy": 41.9,
    "maldives": 3.2,
    "mexico": 20.7,
    "tanzania": -6.4,
    "tunisia": 34.9,
}
NAMES_BY_AIRPORT = {
    "BGY": "Bergamo, Orio al Serio",
    "BLQ": "Bologna",
    "FCO": "Roma, Rome, Fiumicino",
    "LIN": "Milano Linate, Milano, Milan, Linate",
    "MXP": "Milano Malpensa, Milano, Milan, Malpensa",
    "NAP": "Napoli, Naples",
    "TRN": "Torino, Turin",
    "VRN": "Verona",
}


@pytest.fixture(scope="session")
def gazetteer():
    gazetteer = Gazetteer(LATITUDE_BY_COUNTRY_ID)
    for region, path, names in DESTINATIONS:
        gazetteer.add_destination(Place(region, tuple(path.split("/"))), names.split(", "))
    gazetteer.add_regions()
    for iata, names in NAMES_BY_AIRPORT.items():
        gazetteer.add_airport(iata, names.split(", "))
    resort = Place(Region.RED_SEA_EGYPT, ("egypt", "sharm-el-sheikh", "coral-bay"))
    gazetteer.add_resort(resort, "Coral Bay Resort")
    gazetteer.add_unoffered_countries({"CV", "EG", "ES", "GR", "IT", "MV", "MX", "TN", "TZ"})
    return gazetteer


@pytest.fixture
def search_offers(client):
    async def search_offers(criteria):
        parameters = {name: value for name, value in criteria.items() if value is not None}
        return (await client.get("/departures", params=parameters)).raise_for_status().json()

    return search_offers

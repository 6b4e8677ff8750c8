"""The names and introductions of the regions, which are a closed set with no table."""

from dataclasses import dataclass

from salpa.catalogue.enums import Region


@dataclass(frozen=True)
class RegionText:
    name: dict[str, str]
    introduction: dict[str, str]


TEXT_BY_REGION = {
    Region.RED_SEA_EGYPT: RegionText(
        name={"it": "Mar Rosso ed Egitto", "en": "Red Sea and Egypt"},
        introduction={
            "it": "Sole tutto l’anno, coralli a pochi metri da riva e il deserto alle spalle.",
            "en": "Year-round sun, coral a few metres from the shore and the desert behind you.",
        },
    ),
    Region.INDIAN_OCEAN: RegionText(
        name={"it": "Oceano Indiano", "en": "Indian Ocean"},
        introduction={
            "it": "Lagune turchesi, sabbia bianca e isole dove è estate anche a gennaio.",
            "en": "Turquoise lagoons, white sand and islands where January feels like summer.",
        },
    ),
    Region.CARIBBEAN: RegionText(
        name={"it": "Caraibi", "en": "Caribbean"},
        introduction={
            "it": "Spiagge orlate di palme, mare caldo e città colorate, a ritmo di musica.",
            "en": "Palm-fringed beaches, warm seas and colourful towns full of music.",
        },
    ),
    Region.CAPE_VERDE: RegionText(
        name={"it": "Capo Verde", "en": "Cape Verde"},
        introduction={
            "it": "Dune, alisei e chilometri di spiaggia nell’Atlantico, miti in ogni stagione.",
            "en": "Dunes, trade winds and miles of Atlantic beach, mild in every season.",
        },
    ),
    Region.CANARIES_BALEARICS: RegionText(
        name={"it": "Canarie e Baleari", "en": "Canaries and Balearics"},
        introduction={
            "it": "Vulcani ed eterna primavera alle Canarie, calette e pinete alle Baleari.",
            "en": "Volcanoes and endless spring in the Canaries, coves and pines in the Balearics.",
        },
    ),
    Region.MEDITERRANEAN: RegionText(
        name={"it": "Mediterraneo", "en": "Mediterranean"},
        introduction={
            "it": "Borghi bianchi, baie trasparenti e cene sul porto, a poche ore di volo.",
            "en": "White villages, clear bays and harbourside dinners, a short flight away.",
        },
    ),
    Region.MOROCCO: RegionText(
        name={"it": "Marocco", "en": "Morocco"},
        introduction={
            "it": "Medine e giardini, le cime dell’Atlante e lunghe spiagge sull’oceano.",
            "en": "Medinas and gardens, the Atlas peaks and long ocean beaches.",
        },
    ),
    Region.TUNISIA: RegionText(
        name={"it": "Tunisia", "en": "Tunisia"},
        introduction={
            "it": "Fondali bassi per i bambini, talassoterapia e oasi alle porte del Sahara.",
            "en": "Shallow water for children, thalassotherapy and oases on the Sahara’s edge.",
        },
    ),
    Region.OMAN: RegionText(
        name={"it": "Oman", "en": "Oman"},
        introduction={
            "it": "La terra dell’incenso, tra wadi color smeraldo, fortezze e spiagge deserte.",
            "en": "The land of frankincense, with emerald wadis, forts and empty beaches.",
        },
    ),
    Region.DUBAI: RegionText(
        name={"it": "Dubai", "en": "Dubai"},
        introduction={
            "it": "Mare al mattino, dune al tramonto e grattacieli illuminati la sera.",
            "en": "The sea in the morning, dunes at sunset and a glittering skyline at night.",
        },
    ),
    Region.ITALY: RegionText(
        name={"it": "Italia", "en": "Italy"},
        introduction={
            "it": "Il mare di casa: isole, borghi sulla costa e la cucina di ogni regione.",
            "en": "Islands, coastal villages and the cooking of every region.",
        },
    ),
}

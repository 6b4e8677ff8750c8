"""Terms for board types, amenities and the other properties of an offer."""

from salpa.assistant.vocabulary.dates import MONTH
from salpa.assistant.vocabulary.numbers import NIGHT, WEEK
from salpa.assistant.vocabulary.party import ADULT, PERSON
from salpa.catalogue.enums import Amenity, Board, Tag
from salpa.search.criteria import OfferSort

# "ai" where the Italian preposition, which precedes a masculine plural, cannot stand.
ALL_INCLUSIVE_INITIALS = (
    r"(?:formula|trattamento|in) ai|ai(?= $| (?:,|/|[aeox]|ad|in|dal?|per|con|max|or|for|from|with"
    rf"|{MONTH}) )|(?<!\d )ai(?= \d\d? (?:{NIGHT}|{WEEK}|{ADULT}|{PERSON}) )"
)
BOARD_BY_TERM = {
    r"all? (?:- )?in(?:[ck]l\w*|c)|allinclusive|tutto (?:incluso|compreso)"
    rf"|everything included|{ALL_INCLUSIVE_INITIALS}": Board.AI,
    "pens(?:ione)? completa|(?<=pensione o )completa"
    "|full (?:- )?board|fb|tutti i pasti|all meals": Board.FB,
    "mezza pens(?:ione)?|mezzapensione|1 / 2 pensione|half (?:- )?board|halfboard|hb"
    "|colazione e cena|breakfast and dinner|(?:mezza|half)(?= or? _)": Board.HB,
    "b (?:and|e|n) b|bb|bnb|colazione|breakfast": Board.BB,
    "solo (?:il )?(?:pernott\\w+|camera|soggiorno)|room (?:- )?only|self (?:- )?catering"
    "|senza pasti|no meals": Board.RO,
}

AMENITY_BY_TERM = {
    "piscin[ae]|pools?": Amenity.POOL,
    "spiaggia (?:privata|riservata)|(?:private|own) beach": Amenity.PRIVATE_BEACH,
    "wi (?:- )?fi|wifi|internet": Amenity.WIFI,
    "spa|benessere|wellness|massaggi|massages?|sauna": Amenity.SPA,
    "(?:mini|baby|junior|kids?|childrens?)(?: s| -)? clubs?|miniclub|babyclub|kidsclub"
    "|(?:club|animazione) (?:per |x )?(?:i )?(?:bambini|bimbi)": Amenity.KIDS_CLUB,
    "animazione|animatori|intrattenimento|entertainment|animation": Amenity.ENTERTAINMENT,
    "palestra|fitness|gym": Amenity.GYM,
    "diving|immersion[ei]|sub|subacquea|scuba|dive|snorkell?ing": Amenity.DIVING,
    "sport (?:acquatici|nautici|d acqua)|water ?sports?|(?:wind|kite) ?surf(?:ing)?|kite": (
        Amenity.WATER_SPORTS
    ),
    "ac?qua ?park|parco acquatico|(?:acqua)?scivoli|water ?park|(?:water ?)?slides?": (
        Amenity.WATER_PARK
    ),
    r"aria condizionata|climatizza\w+|condizionatore|air (?:- )?con(?:dition\w+)?|aircon|a / c": (
        Amenity.AIR_CONDITIONING
    ),
    "(?<!prezzo )(?<!prezzi )accessibil[ei]|disabil[ei]|sedia a rotelle|carrozzina|senza barriere"
    "|accessible|wheelchair|disabled|step (?:- )?free": Amenity.ACCESSIBLE,
}

TAG_BY_TERM = {
    r"in offerta|offert[ae] special[ei]|promo(?:zion[ei])?|scont\w+|occasion[ei]|affar[ei]|on offer"
    r"|special offers?|deals?|bargains?|discount\w*": Tag.DEAL,
    "last (?:- )?(?:minute|second|min)|lastminute|ultimo (?:minuto|momento)": Tag.LASTMINUTE,
    "prossimo ponte|ponti|festivita|(?:per|durante) le feste(?! di)": Tag.FESTIVE,
}

SORT_BY_TERM = {
    "meglio recensit[oaie]|migliori recensioni|best (?:- )?(?:rated|reviewed)": OfferSort.RATING,
    r"economic\w+|low (?:- )?(?:cost|budget)|lowcost|(?:spend\w+|cost[ai]) poco"
    "|cheap(?:est)?": (OfferSort.PRICE),
}

ITALIAN_RESORT = (
    r"(?:villaggio?|resort|club|hotel|struttura|gestione|cucina|cuoco|staff|assistenza|formula"
    r"|chef) (?:all |in )?italian[oaie]|(?<=animazione )(?:in )?italian[oa]|gestit[oai] da italiani"
    r"|italian (?:- )?(?:run|managed|owned|style|speaking|management|resorts?|villages?|clubs?"
    r"|staff|holiday village)"
)
SEASIDE = (
    r"mare|spiagg(?:ia|ie|e)|balneare|ombrellone|sea|seaside|seafront|beach(?:es|front|y)?|coast"
)
WARM_WEATHER = r"cald[oaie]|calduccio|sole|tropical[ei]?|tropici|warm|warmer|hot|sun|sunny|sunshine"
GOOD_REVIEWS = (
    r"(?:buone|ottime|belle) recensioni|recensioni (?:buone|ottime|alte|positive|eccellenti)"
    r"|ben recensit[oaie]|(?:good|great|excellent) (?:reviews|ratings?)"
    r"|(?:well|highly|top) (?:- )?(?:rated|reviewed)"
)
RATING = r"(?:vot[oi]|punteggio|valutazion[ei]|recensioni|giudizio|ratings?|rated|score|reviews?)"
LUXURY = r"lusso|lussuos[oa]|luxury|luxurious"

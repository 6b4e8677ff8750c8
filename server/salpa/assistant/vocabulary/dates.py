"""Months and their parts, seasons and holidays."""

from dataclasses import dataclass

from salpa.assistant.vocabulary.numbers import UNIT, WEEK, WEEKEND

ITALIAN_MONTHS = (
    "gennaio|genn?",
    "febbraio|febb?",
    "marzo",
    "aprile",
    "maggio|magg?",
    "giugno|giu",
    "luglio|lugl?",
    "agosto|ago",
    "settembre|sett?",
    "ottobre|ott",
    "novembre",
    "dicembre|dic",
)
ENGLISH_MONTHS = (
    "january|jan",
    "february|feb",
    "march|mar",
    "april|apr",
    "may",
    "june|jun",
    "july|jul",
    "august|aug",
    "september|sept?",
    "october|oct",
    "november|nov",
    "december|dec",
)
MONTH_NUMBER_BY_TERM = {
    "|".join(terms): number
    for number, terms in enumerate(zip(ITALIAN_MONTHS, ENGLISH_MONTHS, strict=True), start=1)
}
MONTH = f"(?:{'|'.join(MONTH_NUMBER_BY_TERM)})"
ENGLISH_MONTH = f"(?:{'|'.join(ENGLISH_MONTHS)})"
MONTH_HOMONYMS = (
    r"(?:i|we|it|you|that|they) may|may (?:i|be)|(?:years?|months?|weeks?|long|while) ago"
    r"|(?:su per|in|li) giu|set (?:on|off|in|up)|mar (?:rosso|morto|nero|egeo|ionio|dei|medit\w+)"
)

ORDINAL_BY_TERM = {
    "prim[aoei]|first": 1,
    "second[ao]|second": 2,
    "terz[ao]|third": 3,
    "quart[ao]|fourth": 4,
    "ultim[aoei]|last|final": -1,
}
ORDINAL = f"(?:{'|'.join(ORDINAL_BY_TERM)})"
DAY_BY_ORDINAL_WORD = {"primo": 1, "twentieth": 20, "thirtieth": 30} | {
    word: day
    for day, word in enumerate(
        "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth "  # noqa: SIM905
        "thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth".split(),
        start=1,
    )
}

HALF = rf"(?:meta|half|quindicina|parte|fortnight|2 {WEEK}|15 (?:giorni|gg))"
SINGLE_WEEK = rf"(?:{WEEK}|sett)"
TEN_DAYS = r"(?:decade|10 (?:giorni|gg|days))"
# A negative day counts from the end of the month: -1 is its last day.
WHOLE_MONTH = (1, -1)
DAY_RANGE_BY_MONTH_PART = {
    rf"(?:prim[aei]|first) {HALF}": (1, 15),
    rf"(?:seconda|ultim[aei]|second|last|latter) {HALF}": (16, -1),
    rf"(?:prima|first) {SINGLE_WEEK}": (1, 7),
    rf"(?:seconda|second) {SINGLE_WEEK}": (8, 14),
    rf"(?:terza|third) {SINGLE_WEEK}": (15, 21),
    rf"(?:quarta|fourth) {SINGLE_WEEK}": (22, 28),
    rf"(?:penultima|penultimate|second (?:to )?last) {SINGLE_WEEK}": (-14, -8),
    rf"(?:ultima|last|final) {SINGLE_WEEK}": (-7, -1),
    rf"(?:prim[ai]|first) {TEN_DAYS}|inizio?|primi(?: giorni| gg)?|early|beginning|start"
    r"|first (?:few )?days": (1, 10),
    r"seconda decade|meta|mid|middle|central[ei]": (11, 20),
    rf"(?:terza|ultim[ai]|last) {TEN_DAYS}|fine|ultimi(?: giorni| gg)?|late|end"
    r"|last (?:few )?days": (21, -1),
}
MONTH_PART = f"(?:{'|'.join(DAY_RANGE_BY_MONTH_PART)})"

FIRST_MONTH_BY_SEASON = {
    "primavera|primaveril[ei]|spring(?:time)?": 3,
    "estate|questestate|lestate|estiv[aeoi]|summer(?:time)?": 6,
    "autunno|autunnal[ei]|autumn|fall": 9,
    "inverno|questinverno|dinverno|invernal[ei]|winter(?:time)?": 12,
}
SEASON = f"(?:{'|'.join(FIRST_MONTH_BY_SEASON)})"
MONTH_INDEX_BY_SEASON_PART = {
    "inizio|early|start|beginning": 0,
    "meta|mid|middle": 1,
    "fine|tard[ao]|late|end": 2,
}


HOLIDAY_WEEKEND_LEAD_DAYS = 4


@dataclass(frozen=True)
class Holiday:
    month_and_day: tuple[int, int] | None
    """None for a holiday that moves with Easter."""
    days_before: int = HOLIDAY_WEEKEND_LEAD_DAYS
    days_from_easter: int = 0


HOLIDAY_BY_TERM = {
    "(?:vacanze|feste|ferie) (?:di natale|natalizie)|periodo natalizio"
    "|christmas (?:holidays|break)": Holiday((12, 31), days_before=12),
    "natale|christmas|xmas|santo stefano": Holiday((12, 25), days_before=6),
    "capodanno|capo d anno|(?:fine|ultimo) (?:dell |d )?anno|ultimo dellanno|san silvestro"
    "|new years?(?: s)?(?: eve)?|nye": Holiday((12, 31), days_before=5),
    "l?epifania|befana|epiphany": Holiday((1, 6)),
    "san valentino|valentines?(?: s)?(?: day)?": Holiday((2, 14)),
    "carnevale|carnival": Holiday(None, days_before=5, days_from_easter=-47),
    "pasquetta|easter monday": Holiday(None, days_from_easter=1),
    "pasqua|pasqual[ei]|easter": Holiday(None),
    "liberazione|liberation day": Holiday((4, 25)),
    "festa de(?:l lavoro|i lavoratori)|labou?r day|may day": Holiday((5, 1)),
    "della repubblica|republic day": Holiday((6, 2)),
    "ferragosto": Holiday((8, 15), days_before=7),
    "ognissanti|(?:tutti i|dei) santi|dei morti|all saints|halloween": Holiday((11, 1)),
    "(?:dell|l)?immacolata|sant ambrogio|immaculate conception": Holiday((12, 8)),
}
HOLIDAY = f"(?:{'|'.join(HOLIDAY_BY_TERM)})"
HOLIDAY_WEEKEND = r"(?:ponte|ponti|bank holiday|bridge)"

NEXT = r"(?:prossim[aoei]|pross|prox|next|coming)"
NEXT_YEAR = rf"{NEXT} (?:anno|year)|l?anno (?:prossimo|venturo)"
THIS = r"(?:quest[ao]?|this|sto|sta)"
APPROXIMATELY = r"(?:intorno|attorno|verso|circa|a cavallo|piu o meno|around|about|roughly)"
RETURN = r"ritorno|rientro|torno|torniamo|tornare|rientrare|return(?:ing)?|back"
IMMINENT = (
    r"subito|partenza immediata|prima possibile"
    r"|al piu presto|a breve|prossimi giorni|asap|as soon as possible|soon|right away|next few days"
)

WEEKDAY_INDEX_BY_TERM = {
    "lunedi|monday": 0,
    "martedi|tuesday": 1,
    "mercoledi|wednesday": 2,
    "giovedi|thursday": 3,
    "venerdi|friday": 4,
    "sabato|saturday": 5,
    "domenica|sunday": 6,
}
WEEKDAY = f"(?:{'|'.join(WEEKDAY_INDEX_BY_TERM)})"

# Equivalent wordings, rewritten into the form that the extractors read.
DATE_REWRITES = {
    MONTH_HOMONYMS: ",",
    WEEKEND: "weekend",
    "settimana bianca|interested in|(?:early|late) (?:check\\w*|booking|flights?|deals?)": ",",
    rf"(\d)\.(\d)(?! {UNIT} )": r"\1 / \2",
    rf"(?<!\d )({MONTH}) (?:, )?((?:dall?|[tf]ra (?:il|l)|from|between)(?: the)? \d\d? "
    rf"(?:all?|e (?:il|l)|to|and)(?: the)? \d\d?)(?! (?:{MONTH}|{UNIT}|/) )": r"\2 \1",
    rf"((?:la|l) {ORDINAL}) (di? {MONTH})": r"\1 settimana \2",
    rf"(?<!\d )({MONTH}) (?:, )?(?:il|l) (\d\d?)(?! (?:{MONTH}|{UNIT}|/) )": r"\2 \1",
    "in a fortnight": "in 2 weeks",
    rf"a cavallo (?:tra|fra|di) ({MONTH}) e ({MONTH})": r"tra 25 \1 e 7 \2",
    rf"(?<!\d )({MONTH}) (?:, )?(?:(?:preferibilmente|meglio|ideally|preferably|verso) )?"
    rf"(?:(?:la|le|nella|a|the|in the) )?({MONTH_PART})"
    rf"(?! (?:di |d |of |- )?(?:{MONTH}|{SEASON}) |(?<=meta)(?<!a meta) [_a-z])": r"\2 \1",
    rf"(?<!/ )(0?[1-9]|1[0-2]) / (1[3-9]|[23]\d)(?! (?:{MONTH}|{UNIT}) | / \d\d? )": r"\2 / \1",
}

"""Number words, and the units that give a number its meaning."""

ITALIAN_UNITS = "uno|due|tre|quattro|cinque|sei|sette|otto|nove"
ITALIAN_TEENS = (
    "dieci|undici|dodici|tredici|quattordici|quindici|sedici|diciassette|diciotto|diciannove"
)
ITALIAN_TENS = "venti|trenta|quaranta|cinquanta|sessanta|settanta|ottanta|novanta"
# The forms before "uno" and "otto": ventuno, trentotto.
ITALIAN_ELIDED_TENS = "vent|trent|quarant|cinquant|sessant|settant|ottant|novant"
ENGLISH_UNITS = "one|two|three|four|five|six|seven|eight|nine"
ENGLISH_TEENS = "ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen"
ENGLISH_TENS = "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety"

VALUE_BY_NUMBER_WORD = {
    word: value
    for words, values in (
        (ITALIAN_UNITS, range(1, 10)),
        (ENGLISH_UNITS, range(1, 10)),
        (ITALIAN_TEENS, range(10, 20)),
        (ENGLISH_TEENS, range(10, 20)),
        (ITALIAN_TENS, range(20, 100, 10)),
        (ITALIAN_ELIDED_TENS, range(20, 100, 10)),
        (ENGLISH_TENS, range(20, 100, 10)),
        ("cento|hundred", [100] * 2),
        ("mille|mila|thousand", [1000] * 3),
    )
    for word, value in zip(words.split("|"), values, strict=True)
}

COUNT = r"(?:\d{1,2}|una?|an?)"
NIGHT = r"(?:nott[ei]|nights?|nites?|nt[st]?|n|pernottament[oi])"
DAY = r"(?:giorn[oi]|giornate|gg|g|days?)"
WEEK = r"(?:settiman[ae]|settiman(?:ell|in)[ae]|settim|weeks?|wks?)"
WEEKEND = r"(?:week (?:- )?end|weekends?|wknd|fine (?:- )?settimana|finesettimana)"
MONTH_UNIT = r"(?:mes[ei]|months?|mths?|mos?)"
YEAR_UNIT = r"(?:ann[oi]|annett[oi]|enn[ei]|aa|years?|yrs?|yo|y o|y)"
STAR = r"(?:stell[ae]|stars?|\*)"
UNIT = rf"(?:{NIGHT}|{DAY}|{WEEK}|sett|{MONTH_UNIT}|{YEAR_UNIT}|{STAR}|euro|or[ae]|hours?)"
RANGE_SEPARATOR = r"(?:-|/|o|or|a|to)"

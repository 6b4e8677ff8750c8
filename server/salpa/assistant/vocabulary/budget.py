"""Terms that qualify an amount of money."""

from salpa.assistant.vocabulary.numbers import DAY, NIGHT, UNIT, WEEK

DISTANCE_UNIT = r"(?:m|mt|metri|km|meters|metres|recensioni|reviews)"
EXCEEDING = r"piu di|oltre|sopra|superiore|more than|over|above"
MINIMUM = (
    rf"{EXCEEDING}|almeno|minimo|min|a partire dai?|at least|minimum|starting (?:at|from)|from|>"
)
MINIMUM_SUFFIX = r"(?:a testa |a persona )?(?:in su|o piu|and up|or more|upwards)"
NEGATION = r"non|no|not|senza|mai|niente|nothing|never|dont|don t|cant|can t|cannot|without"
PER_PERSON = (
    r"(?:a|per|x|/|ogni|a ogni) (?:testa|persona|pers|cranio|capoccia|person|head|pax|adulto|adult)"
    r"|pp|p (?:/ )?p|ciascun[oa]?|cadaun[oa]|cad|ognun[oa]|pro capite|procapite|l 1|each|apiece"
)
PER_NIGHT = r"(?:a|al|per|x|/) (?:notte|giorno|night|day)"
TOTAL = (
    r"in tutto|total[ei]?|tot|complessiv\w+|per tutt[ia]|per entrambi|(?:a|per|la) coppia"
    r"|altogether|overall|combined|for (?:all|both|everyone|everything|the (?:whole|family|lot))"
    r"|(?:per|for the) couple|between us"
)
TOTAL_SUFFIX = (
    r"(?:max |massimo )?"
    rf"(?:(?:in|per|x|for|for the|for a family of|per una famiglia di) \d(?! {UNIT} )"
    r"|all in|together)"
)
# "In tutto" after these terms totals something other than money.
NON_MONETARY_QUANTITY = rf"siamo (?:in )?\d|{DAY}|{NIGHT}|{WEEK}"

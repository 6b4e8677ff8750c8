"""Terms for the people who travel."""

from salpa.assistant.vocabulary.dates import ENGLISH_MONTH
from salpa.assistant.vocabulary.numbers import UNIT, YEAR_UNIT

DEFAULT_CHILD_AGE = 8
DEFAULT_AGE_BY_CHILD_TERM = {
    "neonat[oaie]|bebe|lattant[ei]|newborns?|bab(?:y|ies)(?: boy| girl)?|infants?": 0,
    "toddlers?": 2,
    "adolescent[ei]|teen(?:ager)?s?|teenage (?:sons?|daughters?|kids|children|boys?|girls?)": 15,
    "bambin[oaie]|bimb[oaie]|bimbett[oaie]|bamb|bimb|figli[oae]?|figliolett[oai]"
    "|nipotin[oaie]|nipot[ei]|ragazzin[oaie]|gemell(?:in)?[ie]|minorenn[ei]|minori|pargol[oi]"
    "|kids?|kiddos?|child(?:ren|s)?|chd|sons?|daughters?|twins|little (?:1|ones|boys?|girls?)"
    "|grand(?:kids?|child(?:ren)?|sons?|daughters?)": DEFAULT_CHILD_AGE,
}
CHILD = f"(?:{'|'.join(DEFAULT_AGE_BY_CHILD_TERM)})"
TWINS = r"gemell\w+|twins"
GENERIC_CHILDREN = r"bambini|bimbi|figli|kids|children"
CHILD_ADJECTIVE = r"(?:piccol[oaie]|young|small|little|miei|mie|nostr[ie])"

ADULT = r"(?:adult[oaie]|adults?|adt|ad(?! ago| apr| ott| iniz)|grandi|grown (?:- )?ups?|genitori)"
PERSON = r"(?:person[ae]|pers|pax|people|persons?|ppl|viaggiator[ei]|travell?ers?|guests?|ospiti)"
PEERS = (
    r"(?:amici|amiche|colleghi|colleghe|ragazz[ie]|sorelle|fratelli|cugin[ie]|pensionati|signore"
    r"|studenti|anziani|donne|uomini|friends|mates|colleagues|girls|girlfriends|guys|lads|sisters"
    r"|brothers|seniors|students|pensioners)"
)
PARTNER = (
    r"(?:moglie|marito|fidanzat[oa]|compagn[oa]|moros[oa]|mi[oa] (?:ragazz[oa]|lui|lei)|dolce meta"
    r"|consorte|wife|husband|hubby|partner|girlfriend|boyfriend|gf|bf|fiancee?|spouse|other half)"
)
GUARDIAN = (
    r"(?:madre|mamma|padre|papa|nonn[oa]|zi[oa]|mother|mum|mom|father|dad"
    r"|grand(?:ma|pa|mother|father))"
)
RELATIVE = (
    rf"(?:{GUARDIAN}|sorella|fratello|(?:un)?amic[oa]|collega|cugin[oa]|suocer[oa]|sister|brother"
    r"|friend|mate|colleague|cousin)"
)
RELATIVE_PAIR = r"(?:genitori|suoceri|nonni|parents|grandparents|in (?:- )?laws)"
SPEAKER = (
    r"(?:io|me|myself) (?:e|ed|con|and|with|plus|n|piu|\+|(?:, )?(?:mi[oa]|my))"
    rf"|{CHILD} (?:e|ed|and) (?:io|me|myself|i(?! want| have| d | would| need))"
    r"|con mi[oa] (?:figli[oa]|nipote)|with my (?:\d\d? [a-z -]{2,14} )?(?:son|daughter)"
    rf"|(?:tak(?:e|ing) my|port(?:o|are) (?:i |le )?(?:mi[oae]|miei)) (?:\d )?{CHILD}"
)
SOLO = (
    r"da sol[oa]|solo (?:io|per me)|io sol[oa]|in solitaria|single|alone|by myself|on my own"
    r"|(?:just|only) (?:for )?(?:me|myself)|(?:viaggio|parto|vado|sono) sol[oa](?! da| a | in)"
    r"|(?:travell?ing|travel|going|flying|go) solo"
    r"|solo (?:trip|travel\w*|holiday|vacation|break|getaway|female|week)|solo(?= ,| $)"
)
COUPLE = (
    r"coppia|coppietta|noi 2|fidanzati|sposi|luna di miele|viaggio di nozze|marito e moglie"
    r"|moglie e marito|io e (?:lui|lei|te)|husband and wife|couples?(?! of)|honeymoon|both of us"
    r"|camera (?:doppia|matrimoniale)|double room"
)
FAMILY = r"famigli[ae]|famigliola|famil(?:y|ies)"
NO_CHILDREN = rf"(?:senza|no|niente|without|nessun|0) (?:i |the |our )?{CHILD}(?! club)"

# Equivalent wordings, rewritten into the form that the extractors read.
PARTY_REWRITES = {
    r"(adult[oi] (?:(?:e|con|,|\+) )?\w+|con (?:i|\d)) ragazz[oaie]": r"\1 adolescenti",
    r"(?<!\d )(?:adulti|adults) (\d) (?:, )?(?:bambini|children|kids) (\d)": (
        r"\1 adulti \2 bambini"
    ),
    rf"(?<!\d )(?:adulti|adults) (\d)(?! {UNIT} )": r"\1 adulti",
    r"(?:1|una|l ?altr[oa]|the (?:other|[oe]ldest|youngest)"
    r"|(?:il|la) (?:piu )?(?:grande|piccol[oa])) (?:di|ha|is|aged) (\d\d?)": r"di \1",
    r"(anni (?:e|,)) (?:il|la|l) (?:piu )?(?:grande|piccol[oa]|second[oa]|altr[oa]) (\d\d?)": (
        r"\1 \2 anni"
    ),
    r"(?:she|he|they|who) (?:s|is|re|are) (\d\d?)": r"aged \1",
    rf"(?:under|sotto i|meno di) (?:the age of )?2(?: anni| years)?(?! {UNIT} )": "1 anno",
    rf"(\d)\.5 ({YEAR_UNIT})": r"\1 \2",
    r"((?:bimb|bambin|figli)[oa] di \d)(?: , |,)5 anni": r"\1 anni",
    r"(?:me|io) (?:plus|piu|\+) (\d)(?= ,| $| in | to )": r"me and \1 friends",
    rf"(con|e|portare) i miei(?! (?:\d|{CHILD}|{PEERS}|{RELATIVE_PAIR}) )": r"\1 i genitori",
    "un ?altra coppia|another couple|(?:con|e) una coppia di amici": "2 coppie",
    r"(per tutt[ie]) e (\d)": r"\1 \2 persone",
    rf"(for \d) ({ENGLISH_MONTH} \d\d?)(?! (?:{UNIT}|{ADULT}|{PERSON}) )": r"\1 people \2",
    r"twin (?:boys|girls|sons|daughters)": "twins",
    r"((?:our|my) (?:\d )?)(?:boys|girls)": r"\1kids",
    r"(?:our|my) (?:boy|girl)|(?:nostr|mi)[oa] piccol[oa](?= di)": "child",
    r"(\d) (\d\d? (?:- )?year (?:- )?olds)": r"\1 kids \2",
    rf"(io e altr[ie] \d)(?: {PERSON})?": r"\1 amici",
    r"(?<!i )(?<!e )(?<!\d )(?:nonni|grandparents) (?:con|with|e|and)": "coppia con",
    r"(?:kids?|child|family) (?:- )?friendly|child (?:- )?free": ",",
    r"(?:(?:un|a) )?(?:maschi\w+|boy) (?:e|and) (?:una|a) (?:femmin\w+|girl)": ",",
}

"""Region names, and the words that decide whether a catalogue name denotes a place."""

from salpa.catalogue.enums import Region

# A catalogue destination with one of these names takes precedence over the region.
NAMES_BY_REGION = {
    Region.RED_SEA_EGYPT: ("mar rosso", "mare rosso", "red sea", "egitto", "egypt"),
    Region.INDIAN_OCEAN: ("oceano indiano", "indian ocean"),
    Region.CARIBBEAN: ("caraibi", "antille", "caribbean", "carribean"),
    Region.CAPE_VERDE: ("capo verde", "cape verde", "cabo verde"),
    Region.MEDITERRANEAN: ("mediterraneo", "mediterranean", "the med"),
    Region.MOROCCO: ("marocco", "morocco"),
    Region.TUNISIA: ("tunisia",),
    Region.OMAN: ("oman",),
    Region.DUBAI: ("dubai", "emirati", "emirates", "uae"),
    Region.ITALY: ("italia", "italy"),
}
# Short forms, and misspellings that are not corrected otherwise.
SYNONYMS_BY_NAME = {
    "grecia": ("isole greche", "isola greca", "greek islands", "greek island", "greek isles"),
    "canarie": ("canaries", "canarias"),
    "sharm el sheikh": ("sharm",),
    "maiorca": ("mallorca", "majorca"),
    "morocco": ("morroco",),
    "polinesia francese": ("polinesia", "polynesia"),
    "thailandia": ("tailandia",),
    "turchia": ("turkey",),
}

ABROAD = r"estero|allestero|abroad|overseas"
PROPERTY_TYPE = r"hotel|resort|club|village|villaggio|suites?|lodge|retreat|and spa|spa"

# Everyday words that equal a place name. They denote the place only after a preposition.
HOMONYMS = (
    r"male|nice|split|side|sale|reunion|nap|cia|goa|bath|porto|costa|marche|turkey|palma"
    r"|sol|mia|lima|faro|bar|mare|sole|isola|sud|nord|caselle|bellemare|mareitalia|costacalma"
    r"|anguilla|bermuda|chad|dominica|georgia|jersey|jordan|mali|monaco|riunione"
)
# Everyday words one edit away from a place name. They are never corrected.
NEAR_HOMONYMS = (
    r"canari[on]\w*|cert[ae]|copro|cre(?:a|at[ae]|st[ae]|[dmp][ae])|croati|dubbi|durai|editto"
    r"|emigrat\w+|garba|gerla|grec[ai]|italian[aeio]?|italica?|lindo|mal[av]|malva|malata"
    r"|ma[nr]cate|ma[nrt]ta|marc[aeh]|marchi|mar[ei]a|massa|medico|mediterrane[aei]|mila|minora"
    r"|mirano|molano|m[ou]lta|morsa|negri|p[ai]glia|palme|salato|salendo|sanai|sardina|scalato"
    r"|slento|spa(?:lm|r|rl)ato|spanna|spugna|stagna|tira|tirino|torn(?:o|io|ino)|tosino|trino"
    r"|troppa|turn?i|veni[rt]e|vernice|veruna"
    r"|cancan|crate|dalmatian|emirate|lingos|malts?|marsh?|napes|rodeos|roo?ds|sham|shar[dekp]"
    r"|sickly|s(?:l|t|w|pr)ain|span|spawn|spin|swarm|teemed|theme[ds]?|third|tropes?|turn"
)

ARTICLE = r"(?: (?:the|l|il|la|le|isole|isola di|island of))?"
DESTINATION_CUE = (
    r"(?:in|a|ad|al|all|alle|ai|agli|nel|nelle|negli|sul|per|verso|o|or|to|at|visit|destinazione"
    rf"|tranne|no|ne|not|except|but|hotel|resort|villaggio){ARTICLE}"
)
ORIGIN_CUE = (
    r"(?:da|dal|dall|dalla|dalle|from|out of|ex|partenza|departing|leaving"
    r"|(?:aeroporto|siamo|sono) di|aeroporto|(?:vivo|viviamo|abito|abitiamo) (?:a|in|vicino a)"
    rf"|(?:live|living|based) (?:in|near)){ARTICLE}"
)
ARRIVAL_CUE = r"(?<!vicino )a|to|in|per|visit|visitare"
LIST_SEPARATOR = r"(?:(?:,|/|e|ed|o|and|or) ){0,2}(?:(?:in|a|alle|ai|to|the|l|il|la|le|i) ){0,2}"
VISITED_SUFFIX = r"(?:ci |l |la |lo )?(?:sono |siamo |ho |abbiamo )?gia (?:stat|vist|fatt)[oaie]"
AFFIRMATION_SUFFIX = r"(?:si|ok|va(?:nno)? bene|is (?:fine|ok)|instead)(?= ,| $)"

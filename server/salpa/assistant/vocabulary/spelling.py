"""The words that tolerate one typo, and the ordinary words that must not be mistaken for one."""

KEYWORDS = (
    "gennaio|febbraio|aprile|maggio|giugno|luglio|agosto|settembre|ottobre|novembre|dicembre"
    "|january|february|august|september|october|november|december"
    "|primavera|autunno|inverno|natale|pasqua|capodanno|ferragosto|carnevale|christmas"
    "|settimana|settimane|giorni|weekend|fortnight|nights"
    "|adulti|persona|persone|bambino|bambina|bambini|bambine|neonato|famiglia"
    "|adults|people|children|family"
    "|inclusive|pensione|colazione|breakfast|piscina|spiaggia|animazione|villaggio|stelle"
)
# Words one edit away from a keyword that are correct as typed.
UNCORRECTED_WORDS = (
    r"adult[aeo]?|apri(?:l[io]?|[rt]e)|august[ao]|famiglie|gennaro|giorno|in[ft]erno|invers?o"
    r"|maggi(?:e|or)|ma(?:gl|ng)io|na[sv]ale|natalie|neonat[aei]|piccina|selle|snelle|stalle|stella"
    r"|night|pension(?:er)?|perdona|person(?:s|al)?"
)
